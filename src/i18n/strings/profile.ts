import type { Strings } from "../pairs";

export const profile = {
  title: ["Perfil", "Profile"],
  level: ["Nivel", "Level"],
  streak_one: ["Día seguido", "Day streak"],
  streak_other: ["Días seguidos", "Day streak"],
  lines_one: ["Línea", "Line"],
  lines_other: ["Líneas", "Lines"],
  week: {
    fromSunday: [
      "domingo lunes martes miércoles jueves viernes sábado",
      "Sunday Monday Tuesday Wednesday Thursday Friday Saturday",
    ],
    active: ["{{day}}: practicaste", "{{day}}: you practiced"],
    idle: ["{{day}}: sin práctica", "{{day}}: no practice"],
    done: ["Hoy ya practicaste. ¡Sigue así!", "You practiced today. Keep it up!"],
    keep: ["Practica hoy para mantener tu racha.", "Practice today to keep your streak."],
    start: ["Practica hoy para empezar una racha.", "Practice today to start a streak."],
  },
  performances: {
    title: ["Mis actuaciones", "My performances"],
    all: ["Ver las {{total}} actuaciones", "See all {{total}} performances"],
    none: ["Aún no tienes actuaciones", "No performances yet"],
    noneDetail: [
      "Domina las líneas de un episodio y actúalo: lo guardamos aquí.",
      "Master an episode's lines and perform it: we keep it here.",
    ],
    withdrawn: ["Episodio retirado", "Withdrawn episode"],
    part: ["Como {{name}} · {{time}}", "As {{name}} · {{time}}"],
    play: ["Escuchar «{{title}}»", "Listen to “{{title}}”"],
    stop: ["Detener «{{title}}»", "Stop “{{title}}”"],
    share: ["Compartir «{{title}}»", "Share “{{title}}”"],
    delete: ["Eliminar «{{title}}»", "Delete “{{title}}”"],
    confirmTitle: ["¿Eliminar esta actuación?", "Delete this performance?"],
    confirmMessage: [
      "Esta grabación de «{{title}}» se borra para siempre, en todos tus dispositivos. Tu progreso no cambia.",
      "This recording of “{{title}}” is erased for good, on all your devices. Your progress stays as it is.",
    ],
    confirm: ["Eliminar actuación", "Delete performance"],
    uploadsLater: ["Se subirá al conectarte", "Uploads once you're online"],
    notUploaded: ["Guardada, sin copia en línea", "Saved, with no online copy"],
    noUploads: [
      "Esta versión de la app no sube tus actuaciones: cada una queda en el dispositivo donde la grabaste. Compártela para guardar una copia.",
      "This version of the app doesn't upload your performances: each stays on the device where you recorded it. Share it to keep a copy.",
    ],
    elsewhere: [
      "Esta actuación no se ha subido. Está en el dispositivo donde la grabaste.",
      "This performance hasn't been uploaded. It's on the device where you recorded it.",
    ],
  },
  account: ["Mi cuenta", "My account"],
  signOut: {
    label: ["Cerrar sesión", "Sign out"],
    offlineTitle: ["¿Salir sin conexión?", "Sign out while offline?"],
    offlineMessage: [
      "Necesitarás internet para volver a entrar. Lo que falte por enviar espera en este dispositivo hasta entonces.",
      "You'll need the internet to sign in again. Anything not yet sent waits on this device until then.",
    ],
  },
  deletion: {
    title: ["Eliminar cuenta", "Delete account"],
    warning: ["Esto no se puede deshacer", "This can't be undone"],
    what: [
      "Se borran tu cuenta, tu progreso, tus tarjetas, tus grabaciones y tus actuaciones.",
      "Your account, progress, flashcards, recordings and performances are erased.",
    ],
    when: [
      "Desaparecen de este dispositivo al instante, y de nuestro servidor en 30 días como máximo.",
      "They leave this device at once, and our server within 30 days.",
    ],
    purchase: [
      "Esto no reembolsa tu compra. Podrás restaurarla en una cuenta nueva.",
      "This doesn't refund your purchase. You can restore it to a new account.",
    ],
    material: [
      "El material que creaste como editor se queda en el curso, sin dueño.",
      "The material that you made as an editor stays in the course, with no owner.",
    ],
    word: ["Escribe {{word}} para confirmar", "Type {{word}} to confirm"],
    wrongWord: ["La palabra no coincide.", "The word doesn't match."],
    passwordHint: [
      "Para saber que eres tú, escribe también tu contraseña.",
      "So that we know it's you, enter your password too.",
    ],
    wrongPassword: ["La contraseña no es correcta.", "The password is wrong."],
    offline: [
      "Necesitas conexión para eliminar tu cuenta. No se ha borrado nada.",
      "You need a connection to delete your account. Nothing has been erased.",
    ],
    submit: ["Eliminar mi cuenta", "Delete my account"],
  },
} as const satisfies Strings;
