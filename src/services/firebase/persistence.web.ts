// On the web AsyncStorage is localStorage, which is what this uses.
export { browserLocalPersistence as persistence } from "firebase/auth";
