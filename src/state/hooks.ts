import { createContext, useContext } from "react";
import { useDispatch, useSelector } from "react-redux";

import type { Services } from "@/services/services";

import type { RootState } from "./reducer";
import type { AppDispatch } from "./thunk";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices needs a ServicesProvider above it");
  return services;
}
