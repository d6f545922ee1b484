import type { Strings } from "../pairs";

export const paywall = {
  title: ["La historia sigue", "The story goes on"],
  episodes_one: ["{{count}} episodio más", "{{count}} more episode"],
  episodes_other: ["{{count}} episodios más", "{{count}} more episodes"],
  stories_one: ["Una historia, hasta el nivel {{level}}", "One story, up to level {{level}}"],
  stories_other: [
    "{{count}} historias, hasta el nivel {{level}}",
    "{{count}} stories, up to level {{level}}",
  ],
  lines: ["{{lines}} líneas, con tu coach", "{{lines}} lines, with your coach"],
  linesDetail: ["Pronunciación, gramática y ejercicios", "Pronunciation, grammar and exercises"],
  offline: ["También sin conexión", "Offline too"],
  offlineDetail: ["Descarga y practica donde quieras", "Download and practice anywhere"],
  terms: ["Un solo pago. Sin suscripción.", "One payment. No subscription."],
  buy: ["Comprar", "Buy"],
  buyFor: ["Comprar · {{price}}", "Buy · {{price}}"],
  restore: ["Restaurar compra", "Restore purchase"],
  noPrice: ["La tienda no nos dio el precio.", "The store didn't give us the price."],
  askPrice: ["Consultar el precio", "Ask for the price"],
  open: {
    title: ["¡El curso es tuyo!", "The course is yours!"],
    first: [
      "Los episodios se abren en orden. Primero te toca actuar el episodio {{number}}, «{{title}}».",
      "Episodes open in order. First you perform episode {{number}}, “{{title}}”.",
    ],
  },
  outcome: {
    active: ["Tienes acceso al curso completo.", "You have access to the full course."],
    pending: [
      "Tu pago está pendiente. Cuando la tienda lo apruebe, toca «Restaurar compra».",
      "Your payment is pending. Once the store approves it, tap “Restore purchase”.",
    ],
    unconfirmed: [
      "Falta confirmar tu pago. No pagues otra vez: el curso se abrirá en cuanto se confirme.",
      "Your payment is yet to be confirmed. Don't pay again: the course will then open by itself.",
    ],
    cancelled: [
      "Cancelaste el pago. No se te cobró nada.",
      "You canceled the payment. You weren't charged.",
    ],
    refused: [
      "La tienda rechazó la operación. Revisa tu forma de pago e intenta de nuevo.",
      "The store declined the request. Check your payment method and try again.",
    ],
    offline: [
      "Necesitas conexión para comprar o restaurar.",
      "You need a connection to buy or restore.",
    ],
    unavailable: [
      "Las compras no están disponibles en esta versión de la app. Los episodios gratis siguen abiertos.",
      "Purchases aren't available in this version of the app. The free episodes stay open.",
    ],
    nothing_to_restore: [
      "No encontramos ninguna compra en tu cuenta de la tienda.",
      "We found no purchase in your store account.",
    ],
    refunded: [
      "Tu compra fue reembolsada. Tu progreso sigue guardado.",
      "Your purchase was refunded. Your progress is kept.",
    ],
    other_account: [
      "Esa compra es de otra cuenta de Tu Turno. Entra con ella para usarla.",
      "That purchase belongs to another Tu Turno account. Sign in to that one to use it.",
    ],
    invalid: [
      "No pudimos validar esa compra. Si se te cobró, pide el reembolso en la tienda.",
      "We couldn't validate that purchase. If you were charged, ask the store for a refund.",
    ],
  },
} as const satisfies Strings;
