import { useState } from "react";

import { ConfirmSheet, FailureNotice, Icon, ListCard, Row } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { useCanEdit } from "./CanEdit";
import { Spinner } from "./Spinner";

type Props = { label: string; question: string; warning: string; onDelete: () => unknown };

/** The last row of a screen. It asks before it deletes. */
export function DeleteRow({ label, question, warning, onDelete }: Props) {
  const [isAsking, setAsking] = useState(false);
  const { run, isBusy, failure } = useTask(async () => {
    setAsking(false);
    await onDelete();
  });
  if (!useCanEdit()) return null;
  return (
    <>
      <FailureNotice failure={failure} />
      <ListCard>
        <Row
          title={label}
          titleColor="wrong"
          trailing={isBusy ? <Spinner /> : <Icon name="trash" size={16} color="wrong" />}
          onPress={() => setAsking(!isBusy)}
        />
      </ListCard>
      {isAsking && (
        <ConfirmSheet
          title={question}
          message={warning}
          confirmLabel={label}
          onConfirm={run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
