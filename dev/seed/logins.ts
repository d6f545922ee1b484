import type { AccountState, Login } from "./account";

export const LOGIN_DOMAIN = "tuturno.test";
export const LOGIN_PASSWORD = "prueba-tu-turno";

interface TestLogin extends Login {
  description: string;
  state: AccountState;
}

const testLogin = (name: string, description: string, state: AccountState): TestLogin => ({
  email: `${name}@${LOGIN_DOMAIN}`,
  password: LOGIN_PASSWORD,
  description,
  state,
});

/** Owns the shipped course. */
export const EDITOR_LOGIN = testLogin("editora", "an editor", { editor: true });

export const TEST_LOGINS = [
  testLogin("nueva", "a new learner", { placement: null }),
  testLogin("lista", "ready to perform unit 1", { linesMastered: "all" }),
  testLogin("completa", "the whole course open", { unitsPerformed: "all", entitled: true }),
  EDITOR_LOGIN,
];
