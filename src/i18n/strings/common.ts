import type { Strings } from "../pairs";

export const common = {
  appName: ["Tu Turno", "Tu Turno"],
  back: ["Volver", "Back"],
  close: ["Cerrar", "Close"],
  cancel: ["Cancelar", "Cancel"],
  continue: ["Continuar", "Continue"],
  retry: ["Reintentar", "Try again"],
  understood: ["Entendido", "Got it"],
  loading: ["Cargando…", "Loading…"],
  step: ["Paso {{step}} de {{total}}", "Step {{step}} of {{total}}"],
  showPassword: ["Mostrar contraseña", "Show password"],
  hidePassword: ["Ocultar contraseña", "Hide password"],
  tabs: {
    course: ["Curso", "Course"],
    cast: ["Personajes", "Characters"],
    settings: ["Ajustes", "Settings"],
    editor: ["Editor", "Editor"],
  },
  crash: {
    title: ["Algo salió mal", "Something went wrong"],
    message: ["Tu progreso está a salvo.", "Your progress is safe."],
  },
  noStorage: {
    title: ["No podemos abrir tus datos", "We can't open your data"],
    message: [
      "Revisa que tu dispositivo tenga espacio. En un navegador, permite que este sitio guarde datos.",
      "Check that your device has free space. In a browser, allow this site to save data.",
    ],
  },
  failure: {
    offline: [
      "No hay conexión. Revisa tu internet e intenta de nuevo.",
      "There's no connection. Check your internet and try again.",
    ],
    busy: [
      "El servidor está ocupado. Intenta de nuevo en un momento.",
      "The server is busy. Try again in a moment.",
    ],
    signed_out: [
      "Tu sesión terminó. Vuelve a iniciar sesión.",
      "Your session has ended. Please sign in again.",
    ],
    storage_full: [
      "No queda espacio en tu dispositivo. Libera un poco e intenta de nuevo.",
      "Your device is out of space. Free some and try again.",
    ],
    denied: ["Tu cuenta no tiene acceso a esto.", "Your account doesn't have access to this."],
    not_found: ["Esto ya no está disponible.", "This is no longer available."],
    refused: ["Algo salió mal. Intenta de nuevo.", "Something went wrong. Please try again."],
  },
} as const satisfies Strings;
