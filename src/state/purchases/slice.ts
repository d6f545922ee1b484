import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Receipt } from "@/data/purchase";
import { bringsRows } from "@/state/events";

/** Receipts that the server has yet to accept or refuse. */
const initialState: Record<string, Receipt> = {};

export const receiptsSlice = createSlice({
  name: "receipts",
  initialState,
  reducers: {
    receiptObtained(state, { payload }: PayloadAction<{ id: string; receipt: Receipt }>) {
      state[payload.id] = payload.receipt;
    },
    receiptSettled(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(bringsRows, (_state, { payload }) => payload.rows.receipts),
});

export const { receiptObtained, receiptSettled } = receiptsSlice.actions;
