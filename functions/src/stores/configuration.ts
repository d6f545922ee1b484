import { GoogleAuth } from "google-auth-library";
import { createRemoteJWKSet } from "jose";
import { z } from "zod";

import { certificateSchema } from "./appleSignature";
import { createAppStoreVerifier } from "./appStore";
import { createGooglePlayVerifier } from "./googlePlay";
import type { StoreVerifier, StoreVerifiers } from "./storeVerifier";

type Environment = Record<string, string | undefined>;

const required = z.string().min(1);

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: required,
  APP_STORE_PRODUCT_ID: required,
  APP_STORE_ROOT_CERTIFICATE: certificateSchema,
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
});

const googlePlaySchema = z.object({
  PLAY_PACKAGE_NAME: required,
  PLAY_PRODUCT_ID: required,
  PLAY_PUSH_AUDIENCE: required,
  PLAY_PUSH_SERVICE_ACCOUNT: z.email(),
});

function appStoreFrom(environment: Environment) {
  const settings = appStoreSchema.parse(environment);
  return createAppStoreVerifier({
    root: settings.APP_STORE_ROOT_CERTIFICATE,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    productId: settings.APP_STORE_PRODUCT_ID,
    environments: settings.APP_STORE_ACCEPT_SANDBOX ? ["Production", "Sandbox"] : ["Production"],
  });
}

function googlePlayFrom(environment: Environment) {
  const settings = googlePlaySchema.parse(environment);
  // The function's own service account, so there is no key to store.
  const auth = new GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" });
  return createGooglePlayVerifier({
    packageName: settings.PLAY_PACKAGE_NAME,
    productId: settings.PLAY_PRODUCT_ID,
    apiOrigin: "https://androidpublisher.googleapis.com",
    authorize: () => auth.getRequestHeaders(),
    push: {
      audience: settings.PLAY_PUSH_AUDIENCE,
      serviceAccount: settings.PLAY_PUSH_SERVICE_ACCOUNT,
      keys: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
    },
  });
}

/** A store with no settings is left out. One with only some throws, which fails the deployment. */
export function configuredVerifiers(environment: Environment): StoreVerifiers {
  const mentions = (prefix: string) =>
    Object.keys(environment).some((name) => name.startsWith(prefix));
  const verifiers = new Map<string, StoreVerifier>();
  if (mentions("APP_STORE_")) verifiers.set("app_store", appStoreFrom(environment));
  if (mentions("PLAY_")) verifiers.set("google_play", googlePlayFrom(environment));
  return verifiers;
}
