import type { Strings } from "../pairs";

/** This describes what the code does. Change it together with what is stored or sent. */
export const privacy = {
  title: ["Privacidad", "Privacy"],
  intro: [
    "Guardamos solo lo que el curso necesita. La app no tiene anuncios ni rastreadores.",
    "We keep only what the course needs. The app has no ads and no trackers.",
  ],
  account: {
    title: ["Tu cuenta y tu progreso", "Your account and progress"],
    text: [
      "Guardamos tu correo, tu nivel, los días en que practicas, tus puntuaciones, los ejercicios que apruebas y tus tarjetas. Están en Firebase, un servicio de Google, que también comprueba tu contraseña y recibe tu dirección IP. Ni otros estudiantes ni los editores pueden verlos.",
      "We keep your email, your level, the days on which you practice, your scores, the exercises that you pass and your flashcards. They are in Firebase, a Google service, which also checks your password and receives your IP address. Neither other learners nor editors can see them.",
    ],
  },
  takes: {
    title: ["Tu voz al practicar", "Your voice as you practice"],
    text: [
      "El micrófono se abre solo cuando tú grabas. Cada intento viaja a nuestro servidor, que lo puntúa sin pasarlo a nadie más y no guarda el audio: solo la puntuación y cuántos intentos llevas.",
      "The microphone opens only when you record. Each take goes to our server, which scores it without passing it on and doesn't keep the audio: only the score and how many takes you have made.",
    ],
  },
  uploads: {
    title: ["Tus actuaciones", "Your performances"],
    text: [
      "Se suben a tu cuenta para que las tengas en tus otros dispositivos. La app no se las muestra a nadie más. Si compartes una, envías una copia que ya no podemos borrar.",
      "They are uploaded to your account so that you have them on your other devices. The app shows them to nobody else. If you share one, you send a copy that we can no longer erase.",
    ],
  },
  noUploads: {
    title: ["Tus actuaciones", "Your performances"],
    text: [
      "El audio se queda en tu dispositivo. Tu cuenta guarda solo sus datos: episodio, papel, fecha, tiempos y el dibujo de la onda. Si compartes una, envías una copia que ya no podemos borrar.",
      "The audio stays on your device. Your account keeps only its details: episode, part, date, timings and the picture of its wave. If you share one, you send a copy that we can no longer erase.",
    ],
  },
  purchases: {
    title: ["Tu compra", "Your purchase"],
    text: [
      "Pagas en la tienda de tu teléfono, y nunca vemos tu tarjeta. La tienda recibe un código de tu cuenta, sin tu correo. Guardamos una referencia de la compra y si está activa o reembolsada.",
      "You pay in your phone's store, and we never see your card. The store gets a code for your account, without your email. We keep a reference to the purchase and whether it is active or refunded.",
    ],
  },
  device: {
    title: ["En tu dispositivo", "On your device"],
    text: [
      "Aquí quedan tus ajustes, tus descargas, una copia de tu progreso y algunas de tus grabaciones. Al cerrar sesión se conservan, y ninguna otra cuenta ve tu progreso ni tus grabaciones.",
      "Your settings, your downloads, a copy of your progress and some of your recordings are kept here. They stay when you sign out, and no other account sees your progress or recordings.",
    ],
  },
  deletion: {
    title: ["Borrar tus datos", "Erasing your data"],
    text: [
      "En Perfil, toca «Eliminar cuenta». Tus datos se borran de este dispositivo al instante, de los otros cuando abras la app con conexión, y del servidor en 30 días como máximo. Solo queda la referencia de tu compra, ya sin relación contigo, para que puedas restaurarla.",
      "In Profile, tap “Delete account”. Your data leaves this device at once, your other devices when you open the app online, and the server within 30 days. Only the reference to your purchase stays, no longer linked to you, so that you can restore it.",
    ],
  },
} as const satisfies Strings;
