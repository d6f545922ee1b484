import type { Strings } from "../pairs";
import { common } from "./common";

export const signIn = {
  tagline: [
    "Aprende inglés desde cero, una conversación a la vez.",
    "Learn English from zero, one conversation at a time.",
  ],
  haveAccount: ["Ya tengo cuenta", "I have an account"],
  email: ["Correo", "Email"],
  password: ["Contraseña", "Password"],
  passwordHint: ["Al menos {{length}} caracteres.", "At least {{length}} characters."],
  passwordMissing: ["Escribe tu contraseña.", "Enter your password."],
  privacy: ["Cómo cuidamos tus datos", "How we look after your data"],
  SignUp: {
    title: ["Crea tu cuenta", "Create your account"],
    intro: [
      "Así guardamos tu progreso. Los primeros episodios son gratis.",
      "It keeps your progress. The first episodes are free.",
    ],
    submit: ["Crear cuenta", "Create account"],
  },
  SignIn: {
    title: ["¡Qué gusto verte!", "Good to see you!"],
    intro: ["La historia sigue donde la dejaste.", "The story goes on where you left it."],
    submit: ["Entrar", "Sign in"],
  },
  reset: {
    open: ["Olvidé mi contraseña", "I forgot my password"],
    title: ["Recupera tu cuenta", "Recover your account"],
    intro: [
      "Te enviaremos un enlace para elegir una contraseña nueva.",
      "We'll send you a link to choose a new password.",
    ],
    submit: ["Enviar enlace", "Send link"],
    sentTitle: ["Revisa tu correo", "Check your email"],
    sent: [
      "Si hay una cuenta con {{email}}, el enlace ya va en camino. Mira también en el correo no deseado.",
      "If there is an account for {{email}}, the link is on its way. Check your spam folder too.",
    ],
  },
  problem: {
    wrong_credentials: [
      "El correo o la contraseña no son correctos.",
      "The email or the password is wrong.",
    ],
    email_in_use: [
      "Ya hay una cuenta con este correo. Vuelve y elige «Ya tengo cuenta».",
      "This email already has an account. Go back and choose “I have an account”.",
    ],
    invalid_email: [
      "Escribe un correo válido, como nombre@ejemplo.com.",
      "Enter a valid email, such as name@example.com.",
    ],
    weak_password: [
      "Esa contraseña es muy débil. Usa al menos 6 caracteres.",
      "That password is too weak. Use at least 6 characters.",
    ],
    too_many_attempts: [
      "Demasiados intentos. Espera unos minutos e intenta de nuevo.",
      "Too many attempts. Wait a few minutes and try again.",
    ],
    disabled: ["Esta cuenta está desactivada.", "This account is disabled."],
    offline: common.failure.offline,
    unknown: common.failure.refused,
  },
  arriving: {
    failed: ["No pudimos abrir tu cuenta", "We couldn't open your account"],
    signOut: ["Cerrar sesión", "Sign out"],
  },
  placement: {
    title: ["¿Cuánto inglés sabes?", "How much English do you know?"],
    intro: [
      "Somos Elena y Marco, tus coaches. Todos empiezan en el episodio 1; tú eliges el ritmo.",
      "We're Elena and Marco, your coaches. Everyone starts at episode 1; you choose the pace.",
    ],
    from_zero: ["Desde cero", "From zero"],
    from_zeroDetail: [
      "Practicas cada frase por partes, hasta decirla entera.",
      "You practice each sentence in parts, until you can say it whole.",
    ],
    knows_some: ["Ya sé algo", "I know a little"],
    knows_someDetail: [
      "Empiezas por la frase entera. Si te cuesta, la vemos por partes.",
      "You start with the whole sentence. If it's hard, we take it in parts.",
    ],
    later: ["Puedes cambiarlo en Ajustes.", "You can change this in Settings."],
  },
} as const satisfies Strings;
