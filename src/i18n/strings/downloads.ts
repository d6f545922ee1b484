import type { Strings } from "../pairs";

export const downloads = {
  title: ["Descargas y espacio", "Downloads and space"],
  start: ["Descargar", "Download"],
  cancel: ["Cancelar descarga", "Cancel download"],
  remove: ["Quitar descarga", "Remove download"],
  removeNamed: ["Quitar la descarga de «{{title}}»", "Remove the download of “{{title}}”"],
  wifiOnly: ["Descargar solo con Wi-Fi", "Download only on Wi-Fi"],
  wifiOnlyDetail: [
    "Escuchar un episodio sin descargarlo sí usa tus datos.",
    "Playing an episode that isn't downloaded still uses your data.",
  ],
  useMobileData: ["Usar datos móviles", "Use mobile data"],
  offer: ["{{size}} · Para practicar sin conexión", "{{size}} · To practice offline"],
  soFar: ["{{held}} de {{total}}", "{{held}} of {{total}}"],
  left: ["Faltan {{size}}", "{{size}} to go"],
  takes: ["Ocupa {{size}}", "Takes {{size}}"],
  status: {
    none_one: ["Descargar episodio", "Download episode"],
    none_other: ["Descargar historia", "Download story"],
    queued: ["En cola", "Queued"],
    downloading: ["Descargando…", "Downloading…"],
    waiting_for_network: ["Se descargará al conectarte", "It will download once you're online"],
    waiting_for_wifi: ["Esperando Wi-Fi", "Waiting for Wi-Fi"],
    failed: ["No se pudo descargar", "The download failed"],
    done: ["Disponible sin conexión", "Available offline"],
    included: ["Viene con la app", "Comes with the app"],
  },
  missing: {
    title: ["Este episodio no está descargado", "This episode isn't downloaded"],
    message: [
      "Puedes leerlo, pero sus audios y videos necesitan conexión.",
      "You can read it, but its audio and videos need a connection.",
    ],
    request: ["Descargar al conectarme", "Download once I'm online"],
    requested: [
      "Se descargará al conectarte. Mientras tanto, puedes leerlo.",
      "It will download once you're online. Meanwhile, you can read it.",
    ],
  },
  waiting: {
    offline: ["Sin conexión", "Offline"],
    slow: ["El envío está tardando", "Sending is taking a while"],
    nothing: ["Puedes seguir con lo descargado.", "You can go on with what is downloaded."],
    list: ["Guardado aquí y por enviar: {{items}}.", "Saved here, yet to be sent: {{items}}."],
    progress: ["tu progreso", "your progress"],
    takes_one: ["{{count}} grabación por puntuar", "{{count}} recording to score"],
    takes_other: ["{{count}} grabaciones por puntuar", "{{count}} recordings to score"],
    performances_one: ["{{count}} actuación", "{{count}} performance"],
    performances_other: ["{{count}} actuaciones", "{{count}} performances"],
    refused_one: [
      "El servidor no aceptó un cambio. Sigue guardado en este dispositivo.",
      "The server refused one change. It is still saved on this device.",
    ],
    refused_other: [
      "El servidor no aceptó {{count}} cambios. Siguen guardados en este dispositivo.",
      "The server refused {{count}} changes. They are still saved on this device.",
    ],
    full: [
      "Tu dispositivo está lleno y no podemos guardar en él tu progreso.",
      "Your device is full, and we can't save your progress on it.",
    ],
  },
  space: {
    downloads: ["Descargas", "Downloads"],
    recordings: ["Tus grabaciones", "Your recordings"],
    episodes: ["En este dispositivo", "On this device"],
    hint: [
      "Descarga una historia desde el curso para practicar sin conexión.",
      "Download a story from the course to practice offline.",
    ],
    unavailable: [
      "Esta versión de la app no descarga episodios. Los gratuitos vienen con ella.",
      "This version of the app doesn't download episodes. The free ones come with it.",
    ],
    free: ["Liberar espacio", "Free up space"],
    confirmTitle: ["¿Liberar {{size}}?", "Free up {{size}}?"],
    confirm: ["Quitar las descargas", "Remove the downloads"],
    confirmMessage: [
      "Solo se quita lo que puedes volver a descargar. Tu progreso y tus grabaciones se quedan.",
      "Only what you can download again is removed. Your progress and recordings stay.",
    ],
  },
} as const satisfies Strings;
