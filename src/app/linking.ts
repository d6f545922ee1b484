import type { LinkingOptions } from "@react-navigation/native";

import { editorLinking } from "@/components/editor/routes";

import type { Routes } from "./routes";

/** Each screen has an address, so the browser's back button and a reload do what people expect. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ["tuturno://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Welcome: "bienvenida",
      SignUp: "crear-cuenta",
      SignIn: "entrar",
      ResetPassword: "recuperar",
      Arriving: "cargando",
      Placement: "empezar",
      Tabs: {
        screens: { Course: "", Cast: "personajes", Settings: "ajustes", Editor: editorLinking },
      },
      Unit: "episodio/:unitId",
      Dialogue: "episodio/:unitId/dialogo",
      Lesson: "episodio/:unitId/linea/:lineId",
      Perform: "episodio/:unitId/actuar",
      Performance: "actuacion/:performanceId",
      RadioPlay: "historia/:storyId",
      LevelUp: "nivel",
      Character: "personajes/:characterId",
      Cards: "tarjetas",
      Profile: "perfil",
      Paywall: "curso-completo",
      Performances: "perfil/actuaciones",
      DeleteAccount: "perfil/eliminar",
      Downloads: "ajustes/descargas",
      About: "ajustes/acerca-de",
      Licences: "ajustes/licencias",
      Privacy: "privacidad",
    },
  },
};
