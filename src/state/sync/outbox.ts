import { Failure } from "@/data/failure";
import { recordKey, type LearnerRecord } from "@/data/records";
import { saveOrWarn } from "@/state/device/thunks";
import { recordsChanged } from "@/state/events";
import { recordsArrived } from "@/state/learner/slice";
import { accountTask, accountThunk, type AppThunk } from "@/state/thunk";

import { selectSendDelayMs } from "./selectors";
import { changeRefused, changesConfirmed, outboxSaveEnded } from "./slice";

/** Firestore's rules may look up only 20 documents for one transaction. */
const BATCH_SIZE = 10;
const ECHO_MS = 2_000;

/** The one way to change a learner's records: show them, save them, then have them sent. */
export const commit = (records: LearnerRecord[]) =>
  accountTask(async ({ dispatch, getState, local, wake }) => {
    if (records.length === 0) return;
    dispatch(recordsChanged(records));
    const { outbox, hasUnsaved } = getState().sync;
    const keys = hasUnsaved ? Object.keys(outbox) : records.map(recordKey);
    const saving = local.outbox.save(keys.map((key) => outbox[key]!));
    const isSaved = await dispatch(saveOrWarn(saving));
    if (hasUnsaved || !isSaved) dispatch(outboxSaveEnded({ isSaved }));
    wake("outbox", selectSendDelayMs(getState()));
  });

const deliver = (batch: LearnerRecord[]) =>
  accountThunk(async ({ dispatch, getState, remote, local, wake }) => {
    const merged = await remote.push(batch);
    dispatch(recordsArrived(merged));
    const isArchived = await dispatch(saveOrWarn(local.archive.add(merged)));
    // A record that changed again while it travelled stays for the next round.
    const done = batch.filter((record) => getState().sync.outbox[recordKey(record)] === record);
    dispatch(changesConfirmed(done));
    wake("echo", ECHO_MS);
    // Otherwise the saved outbox is the device's only copy. Sending it again does no harm.
    if (isArchived) await local.outbox.remove(done);
  });

const send = (batch: LearnerRecord[]): AppThunk =>
  accountThunk(async ({ dispatch }) => {
    try {
      await dispatch(deliver(batch));
    } catch (error) {
      if (!(error instanceof Failure) || error.isTemporary) throw error;
      if (batch.length === 1) return void dispatch(changeRefused(recordKey(batch[0]!)));
      // A batch is refused as a whole, so find out which of its records is at fault.
      for (const record of batch) await dispatch(send([record]));
    }
  });

export const drainOutbox = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const { outbox, refused } = getState().sync;
    const waiting = Object.values(outbox).filter((record) => !refused[recordKey(record)]);
    while (waiting.length > 0) await dispatch(send(waiting.splice(0, BATCH_SIZE)));
  });
