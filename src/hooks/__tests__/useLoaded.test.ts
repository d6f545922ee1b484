import { act, renderHook } from "@testing-library/react-native";

import { Failure } from "@/data/failure";

import { useLoaded } from "../useLoaded";

function startLoading() {
  const requests = [];
  const load = () => new Promise((resolve, reject) => requests.push({ resolve, reject }));
  const hook = renderHook(({ subject, occasion }) => useLoaded(load, subject, occasion), {
    initialProps: { subject: "first", occasion: 1 },
  });
  return {
    ...hook,
    answer: (index, value) => act(async () => requests[index].resolve(value)),
    refuse: (index) => act(async () => requests[index].reject(new Failure("offline"))),
  };
}

test("one subject's value is never given for another", async () => {
  const { result, rerender, answer } = startLoading();
  await answer(0, "the first's");
  rerender({ subject: "second", occasion: 1 });
  expect(result.current.value).toBeUndefined();
  await answer(1, "the second's");
  expect(result.current.value).toBe("the second's");
});

test("a new occasion keeps the value until the next one arrives", async () => {
  const { result, rerender, answer } = startLoading();
  await answer(0, "old");
  rerender({ subject: "first", occasion: 2 });
  expect(result.current.value).toBe("old");
  await answer(1, "new");
  expect(result.current.value).toBe("new");
});

test("a slow failure does not replace a later success", async () => {
  const { result, rerender, answer, refuse } = startLoading();
  rerender({ subject: "first", occasion: 2 });
  await answer(1, "loaded");
  await refuse(0);
  expect(result.current).toMatchObject({ value: "loaded", failure: undefined });
});

test("a retry clears the failure and loads again", async () => {
  const { result, answer, refuse } = startLoading();
  await refuse(0);
  expect(result.current.failure).toBe("offline");
  act(() => result.current.retry());
  expect(result.current.failure).toBeUndefined();
  await answer(1, "loaded");
  expect(result.current.value).toBe("loaded");
});
