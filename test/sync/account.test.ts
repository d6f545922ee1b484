import assert from "node:assert/strict";
import { test } from "node:test";

import { Failure } from "@/data/failure";
import { selectUnit, selectUnitStatus } from "@/state/course/selectors";
import { openUnit } from "@/state/course/thunks";
import { downloadUnits } from "@/state/downloads/thunks";
import { selectLineProgress } from "@/state/learner/selectors";
import { loadPerformanceFile } from "@/state/performances/thunks";
import { buyCourse, restorePurchase } from "@/state/purchases/thunks";
import { deleteAccount } from "@/state/session/deletion";
import { selectIsEntitled, selectSessionStatus } from "@/state/session/selectors";

import { UNITS } from "./support/course";
import { entitlementOf, master, newLearner, perform, signedInPhone } from "./support/learner";
import type { Phone } from "./support/phone";

const [unit, nextUnit, paidUnit] = UNITS;
const receipt = { store: "test", token: "token" };

async function newBuyer(payment = { status: "paid", receipt }, owned = []) {
  const billing = {
    getPrice: async () => "",
    buy: async () => payment,
    restore: async () => owned,
  };
  const learner = await newLearner({ billing });
  learner.world.functions.verifyPurchase = () => {
    learner.server.entitlements.set("ana", entitlementOf("ana"));
    return { verdict: "active" };
  };
  return learner;
}

test("a purchase opens the paid units; a refund relocks them and keeps their progress", async () => {
  const { server, phone } = await newBuyer();
  for (const each of [unit, nextUnit]) await phone.do(perform(each));
  assert.equal(selectUnitStatus(phone.state, paidUnit.id), "paywall");
  assert.equal(await phone.do(buyCourse()), "active");
  await phone.do(openUnit(paidUnit.id));
  assert.equal(selectUnitStatus(phone.state, paidUnit.id), "ready");
  await phone.do(downloadUnits([paidUnit.id]));
  await master(phone, paidUnit, paidUnit.lines[0]);

  server.entitlements.set("ana", entitlementOf("ana", "refunded"));
  await phone.sync();
  assert.equal(selectUnit(phone.state, paidUnit.id), undefined);
  phone.connect("none");
  await phone.launch();
  assert.equal(selectUnitStatus(phone.state, paidUnit.id), "paywall");
  assert.ok(selectLineProgress(phone.state, paidUnit.lines[0].id).mastered);
});

for (const status of ["pending", "cancelled", "refused"]) {
  test(`a ${status} payment changes nothing`, async () => {
    const { phone } = await newBuyer({ status });
    assert.equal(await phone.do(buyCourse()), status);
    assert.equal(await phone.do(restorePurchase()), "nothing_to_restore");
    assert.ok(!selectIsEntitled(phone.state));
  });
}

test("Buy and Restore need a connection and a Billing", async () => {
  const { phone } = await newBuyer(undefined, [receipt]);
  phone.connect("none");
  for (const deal of [buyCourse, restorePurchase]) assert.equal(await phone.do(deal()), "offline");
  phone.connect("wifi");
  assert.equal(await phone.do(restorePurchase()), "active");
  assert.equal(await (await newLearner()).phone.do(buyCourse()), "unavailable");
});

test("a payment whose check is cut off is finished at the next start", async () => {
  const { world, phone } = await newBuyer();
  const { verifyPurchase } = world.functions;
  world.functions.verifyPurchase = () => Promise.reject(new Failure("offline"));
  assert.equal(await phone.do(buyCourse()), "unconfirmed");
  phone.kill();

  world.functions.verifyPurchase = verifyPurchase;
  await phone.launch();
  await phone.settle();
  assert.ok(selectIsEntitled(phone.state));
});

const tracesOn = ({ disk }: Phone) =>
  [...disk.keys, ...disk.files].map(String).filter((entry) => /\/ana\b|ana@/.test(entry));

async function learnerWithHistory() {
  const learner = await newLearner();
  const { world, server, phone } = learner;
  world.functions.deleteAccount = () => {
    server.deleted.add("ana");
    world.media.clear();
  };
  await master(phone, unit, unit.lines[0]);
  const performance = await phone.do(perform(unit));
  await phone.settle();
  return { ...learner, performance };
}

test("deleting an account wipes the phone at once, even if the reply is lost", async () => {
  const { phone } = await learnerWithHistory();
  phone.repliesToLose = 1;
  assert.equal(await phone.do(deleteAccount()), "deleted");
  assert.equal(selectSessionStatus(phone.state), "signed_out");
  assert.deepEqual(tracesOn(phone), []);
});

test("nothing is removed offline, or until the right password is given", async () => {
  const { world, phone } = await learnerWithHistory();
  const erase = world.functions.deleteAccount;
  world.functions.deleteAccount = () => Promise.reject(new Failure("refused"));
  assert.equal(await phone.do(deleteAccount()), "needs_password");
  world.functions.deleteAccount = erase;
  assert.equal(await phone.do(deleteAccount("guess")), "wrong_credentials");
  phone.connect("none");
  assert.equal(await phone.do(deleteAccount("ana")), "offline");
  await phone.launch();
  assert.ok(selectLineProgress(phone.state, unit.lines[0].id).mastered);

  phone.connect("wifi");
  assert.equal(await phone.do(deleteAccount("ana")), "deleted");
});

test("a second device wipes itself and brings nothing back", async () => {
  const { world, server, login, phone, performance } = await learnerWithHistory();
  const tablet = await signedInPhone(world, login);
  await tablet.do(loadPerformanceFile(performance));
  tablet.connect("none");
  await tablet.do(perform(unit));
  await phone.do(deleteAccount());
  const writes = server.writes;

  tablet.connect("wifi");
  await world.wait(5_000);
  assert.equal(selectSessionStatus(tablet.state), "signed_out");
  assert.deepEqual([tracesOn(tablet), world.media.size, server.writes], [[], 0, writes]);
});

test("an upload that lands after the account's deletion is undone", async () => {
  const { world, phone } = await learnerWithHistory();
  Object.assign(phone, { requests: [], latencyOf: (name) => (name === "put" ? 5_000 : 20) });
  await phone.do(perform(unit));
  await world.until(() => phone.requests.includes("put"));
  await phone.do(deleteAccount());
  await world.wait(10_000);
  assert.deepEqual([tracesOn(phone), world.media.size], [[], 0]);
});
