import { createContext, useContext } from "react";

/** False around material that is another editor's, or nobody's. */
export const CanEdit = createContext(true);

export const useCanEdit = () => useContext(CanEdit);
