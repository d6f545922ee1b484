import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { FailureKind } from "@/data/failure";
import type { Address, Kind, Material, Upload, WorkingCopy } from "@/data/material";
import type { Mismatch } from "@/rules/editing/wordTimes";

export type UploadStage = "waiting" | "listing" | "sending";
export type QueuedUpload = Upload & { stage: UploadStage; failure: FailureKind | null };

type EditorState = {
  hasReadDevice: boolean;
  /** Whether there is a course to show, from the device or from the server. */
  hasMaterial: boolean;
  fetchFailure: FailureKind | null;
  material: { [K in Kind]: Record<string, WorkingCopy<Material[K]>> };
  saveFailures: (Address & { failure: FailureKind })[];
  uploads: QueuedUpload[];
  /** By media key. */
  mismatches: Record<string, Mismatch | null>;
};

const initialState: EditorState = {
  hasReadDevice: false,
  hasMaterial: false,
  fetchFailure: null,
  material: { stories: {}, characters: {}, drafts: {} },
  saveFailures: [],
  uploads: [],
  mismatches: {},
};

type CopyChange = Address & { copy: WorkingCopy<Material[Kind]> | null };

export const editorSlice = createSlice({
  name: "editor",
  initialState,
  reducers: {
    deviceRead(state) {
      state.hasReadDevice = true;
      state.hasMaterial = Object.keys(state.material.drafts).length > 0;
    },
    fetchEnded(state, { payload }: PayloadAction<FailureKind | null>) {
      state.fetchFailure = payload;
      state.hasMaterial ||= payload === null;
    },
    copyChanged(state, { payload: { kind, id, copy } }: PayloadAction<CopyChange>) {
      if (copy) Object.assign(state.material[kind], { [id]: copy });
      else delete state.material[kind][id];
    },
    savingEnded(state, { payload }: PayloadAction<EditorState["saveFailures"]>) {
      state.saveFailures = payload;
    },
    uploadQueued(state, { payload }: PayloadAction<Upload>) {
      state.uploads.push({ ...payload, stage: "waiting", failure: null });
    },
    uploadMoved(state, { payload }: PayloadAction<Pick<QueuedUpload, "id" | "stage" | "failure">>) {
      const upload = state.uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadEnded(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ id }) => id !== payload);
    },
    audioChecked(state, { payload }: PayloadAction<{ key: string; mismatch: Mismatch | null }>) {
      state.mismatches[payload.key] = payload.mismatch;
    },
  },
});

export const { deviceRead, fetchEnded, copyChanged, savingEnded } = editorSlice.actions;
export const { uploadQueued, uploadMoved, uploadEnded, audioChecked } = editorSlice.actions;
