import { useState } from "react";

import { useTask } from "@/hooks/useTask";
import { FileRefusal, type FileKind, type RefusalReason } from "@/rules/editing/mediaFiles";
import { pickFile, pickSpeech } from "@/services/picker";
import { uploadFile, uploadSpeech, type Target } from "@/state/editor/uploads";
import { useAppDispatch } from "@/state/hooks";

export function useFilePicker(kind: FileKind, target: Target) {
  const dispatch = useAppDispatch();
  const [refusal, setRefusal] = useState<RefusalReason>();

  async function pickAndQueue() {
    if (kind === "audio") {
      const samples = await pickSpeech();
      if (samples) await dispatch(uploadSpeech(target, samples));
    } else {
      const file = await pickFile(kind);
      if (file) await dispatch(uploadFile(target, file));
    }
  }

  const task = useTask(async () => {
    setRefusal(undefined);
    try {
      await pickAndQueue();
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      setRefusal(error.reason);
    }
  });

  return { ...task, refusal, forgetRefusal: () => setRefusal(undefined) };
}
