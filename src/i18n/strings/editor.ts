import type { Strings } from "../pairs";

import { field, hint, mood, setting } from "./editorFields";
import { editorLine } from "./editorLine";
import { editorMedia } from "./editorMedia";
import { editorUnit } from "./editorUnit";

export const editor = {
  ...editorUnit,
  ...editorLine,
  ...editorMedia,
  field,
  hint,
  mood,
  setting,
  done: ["Listo", "Done"],
  optional: ["Opcional", "Optional"],
  untitled: ["Sin título", "Untitled"],
  reorder: ["Ordenar", "Reorder"],
  moveUp: ["Mover arriba: {{name}}", "Move up: {{name}}"],
  moveDown: ["Mover abajo: {{name}}", "Move down: {{name}}"],
  forGood: ["No se puede deshacer.", "This can't be undone."],
  atLimit: ["Aquí caben hasta {{max}} caracteres.", "This holds up to {{max}} characters."],
  notLoaded: ["No pudimos cargar las unidades", "We couldn't load the units"],
  gone: {
    title: ["Esto ya no existe", "This no longer exists"],
    message: [
      "Puede que se haya eliminado en otra ventana.",
      "It may have been deleted elsewhere.",
    ],
  },
  readOnly: {
    title: ["Solo lectura", "Read-only"],
    others: [
      "Es de otro editor. Puedes verlo, pero no cambiarlo.",
      "It's another editor's. You can look, but not change it.",
    ],
    unowned: [
      "No tiene editor a cargo. Pide a quien administra la app que te lo asigne.",
      "No editor owns it. Ask whoever runs the app to hand it to you.",
    ],
  },
  save: {
    saved: ["Guardado", "Saved"],
    saving: ["Guardando…", "Saving…"],
    uploading: ["Subiendo archivos…", "Uploading files…"],
    conflict: ["Hay dos versiones", "There are two versions"],
    unsent: ["Cambios sin enviar", "Changes not sent"],
    filesUnsent: ["Archivos sin subir", "Files not uploaded"],
    offline: ["Sin conexión", "No connection"],
    denied: ["Tu cuenta ya no puede guardar esto", "Your account can no longer save this"],
    failed: ["No se pudo guardar", "It couldn't be saved"],
    kept: [
      "Tus cambios siguen en este dispositivo. Volveremos a enviarlos.",
      "Your changes are still on this device. We'll send them again.",
    ],
    notKept: [
      "Tampoco queda espacio en tu dispositivo. No cierres la app hasta que se guarden.",
      "Your device is out of space too. Don't close the app until they are saved.",
    ],
    discard: ["Descartar cambios", "Discard changes"],
    discardQuestion: [
      "¿Descartar tus cambios en «{{name}}»?",
      "Discard your changes to “{{name}}”?",
    ],
  },
  conflict: {
    title: ["Esto también cambió en otra ventana", "This was also changed in another window"],
    mine: ["En esta ventana", "In this window"],
    theirs: ["En la otra ventana", "In the other window"],
    choose: ["Usar esta", "Use this"],
    empty: ["(vacío)", "(empty)"],
  },
  units: {
    add: ["Nueva unidad", "New unit"],
    search: ["Buscar", "Search"],
    outOfDate: [
      "No pudimos actualizar la lista. Ves la copia de este dispositivo.",
      "We couldn't refresh the list. This is the device's copy.",
    ],
    empty: {
      title: ["Aún no hay unidades", "No units yet"],
      message: [
        "Cada unidad es una conversación. Crea la primera.",
        "Each unit is one conversation. Create the first.",
      ],
    },
    noMatch: {
      title: ["Sin resultados", "No results"],
      message: ["Prueba con otra palabra.", "Try another word."],
    },
  },
  stories: {
    title: ["Historias", "Stories"],
    intro: [
      "Una historia reúne varias unidades. Sus cambios llegan a los estudiantes al publicar una de ellas.",
      "A story holds several units. Its changes reach learners when one of them is published.",
    ],
    add: ["Nueva historia", "New story"],
    units_one: ["{{count}} unidad", "{{count}} unit"],
    units_other: ["{{count}} unidades", "{{count}} units"],
    orderHint: ["También decide su color.", "It also sets its color."],
    delete: ["Eliminar historia", "Delete story"],
    deleteQuestion: ["¿Eliminar esta historia?", "Delete this story?"],
  },
} as const satisfies Strings;
