export { oneWindow as createWindows } from "./windows";
