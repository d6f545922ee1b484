import { shortForm } from "../contractions";
import { readingsOf, spokenWords } from "../spokenWords";

test.each([
  ["21", "twenty one"],
  ["1,000", "one thousand"],
  ["1998", "nineteen ninety eight"],
  ["1990s", "nineteen nineties"],
  ["3rd", "third"],
  ["2.5", "two point five"],
  ["20%", "twenty percent"],
  ["#7", "number seven"],
  ["8:00", "eight o'clock"],
  ["8:05pm", "eight oh five P M"],
  ["$1", "one dollar"],
  ["$0.99", "ninety nine cents"],
  ["$4.50", "four dollars and fifty cents"],
  ["555-0134", "five five five zero one three four"],
  ["4B", "four B"],
  ["A-N-A", "A N A"],
  ["I’m", "i'm"],
  ["Muñoz", "munoz"],
  ["mail.com", "mail dot com"],
  ["constructor", "constructor"],
])("%s is usually said as «%s»", (written, said) => {
  expect(spokenWords(written)).toEqual([said.split(" ")]);
});

test.each([
  ["205", "two oh five"],
  ["100", "a hundred"],
  ["$4.50", "four fifty"],
  ["USB", "U S B"],
  ["won't", "will not"],
])("%s may also be said as «%s»", (written, said) => {
  expect(readingsOf(written)[0]).toContainEqual(said.split(" "));
});

test.each([
  ["i", "am", "i'm"],
  ["do", "not", "don't"],
  ["can", "not", "can't"],
  ["am", "not", null],
  ["this", "is", null],
])("«%s %s» runs into %s", (first, second, short) => {
  expect(shortForm(first, second)).toBe(short);
});
