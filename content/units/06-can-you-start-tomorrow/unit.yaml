id: start-tomorrow
story: cafe
order: 6
level: A1
free: false
coach: marco
setting: cafe
scene: cafe
title_en: Can you start tomorrow?
title_es: ¿Puedes empezar mañana?
premise: Dos mochilas, una cuenta pendiente y una servilleta.
recap: >-
  Ben iba a invitar el desayuno, pero no apareció, y Ana no tenía con qué pagar. Grace, la dueña del
  café, le dijo que comiera tranquila. Ana le pidió un bolígrafo.
teaser: >-
  Hay un cliente que viene todos los días y siempre pide lo mismo. Ana nota algo raro en su taza.
can_do: Ya puedes decir qué sabes hacer y qué días y a qué hora puedes trabajar.
teaches:
  language: Can, can't; days of the week; at, on, in with times; our; get up
  sounds: can/can't; word stress
facts:
  ana: >-
    Dibuja en todo lo que encuentra. Una servilleta le consiguió su primer trabajo en Riverton, y
    con él podrá pagar el alquiler.
  ben: No logra levantarse antes de las nueve. Aun así, cita a la gente a las nueve.
  grace: >-
    Decide rápido y con el corazón. Contrató a Ana sin entrevista y guardó la servilleta junto a la
    caja.
relations:
  ana: { grace: Jefa, ben: Amigo }
  ben: { ana: Amiga }
  grace: { ana: Empleada }
lines:
  - id: heres
    speaker: ben
    mood: cute
    caption: Las diez. Ben entra sin aliento.
    en: Sorry I'm late! Here's your bag, with everything inside.
    es: ¡Perdón por llegar tarde! Aquí está tu mochila, con todo adentro.
    grammar: >-
      **Sorry I'm late** es la disculpa de quien llega tarde; no lleva nada que traduzca el «por».
      Al entregar algo, di **here's**, que es *here is*: equivale a «aquí tienes».
    pattern:
      - "**Here's** | your bag."
    pronunciation: >-
      **Everything** tiene tres sílabas, con la fuerza en la primera: «év-ri-thing», con la lengua
      entre los dientes en la «th». **Inside** la lleva al final: «insáid».
    chunks: [with everything inside, Here's your bag, Sorry I'm late]
    words:
      - Sorry: perdón
      - I'm: estoy
      - late: tarde
      - Here's: aquí está
      - your: tu, tus
      - bag: mochila, bolso
      - with: con
      - everything: todo
      - inside: adentro
    exercises:
      - type: vocabulary
        prompt: >-
          Ben no perdió nada. Completa «Todo está aquí»: *___ is here.*
        answer: Everything
        wrong:
          Anything: >-
            **Anything** es «algo» en una pregunta. «Todo» es **everything**.
          Always: >-
            **Always** es «siempre». «Todo» es **everything**.
      - type: grammar
        prompt: Entras a clase diez minutos tarde. ¿Qué dices?
        answer: Sorry I'm late.
        wrong:
          Sorry I late.: >-
            Falta *am*. En inglés se «está» tarde: **I'm late**.
          Sorry it's late.: >-
            **It's late** es «es tarde». Si quien llega tarde eres tú, **I'm late**.

  - id: pay
    speaker: ana
    mood: suspicious
    caption: Ana le entrega el cuaderno. La mochila de Ben sigue en la silla.
    en: Here's your notebook. Can you pay for breakfast now?
    es: Aquí está tu cuaderno. ¿Ahora puedes pagar el desayuno?
    grammar: >-
      **Can** es «poder». Para preguntar salta al principio, como *is*, y no necesita *do*. Cuando
      dices qué cosa pagas, **pay** lleva **for**: **pay for breakfast**.
    pattern:
      - "**Can** | you | pay | for breakfast?"
    pronunciation: >-
      **Breakfast** lleva la fuerza al principio, con una «e» corta, y la segunda vocal casi
      desaparece: «brékfest». **For** también se dice rápido y sin fuerza.
    chunks: [pay for breakfast, Can you pay for breakfast now]
    words:
      - Here's: aquí está
      - your: tu, tus
      - notebook: cuaderno
      - Can: poder
      - you: tú, usted
      - pay: pagar
      - for: por
      - breakfast: desayuno
      - now: ahora
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Puedes esperar?»?
        answer: Can you wait?
        wrong:
          Do you can wait?: >-
            **Can** no necesita *do*. Basta con ponerlo al principio.
          Can you to wait?: >-
            Después de **can**, el verbo va sin *to*.
      - type: translation
        prompt: ¿Puedes llamar ahora?
        answer: Can you call now?
        also:
          - Can you call right now?
          - Can you phone now?
          - Can you phone right now?
          - Could you call now?
          - Could you call right now?
          - Could you phone now?
          - Could you phone right now?
          - Now can you call?
          - Are you able to call now?
        why: >-
          Primero **can**, luego **you** y después el verbo, sin nada más.

  - id: card
    speaker: ben
    mood: smile
    caption: Ben señala la mochila que Ana cargó toda la mañana.
    en: Yes, I can. My card is in that bag.
    stress: [that]
    es: Sí, puedo. Mi tarjeta está en esa mochila.
    grammar: >-
      La respuesta corta suele repetir la palabra que abrió la pregunta. A *do you* respondes *yes,
      I do*; a *can you*, **yes, I can**.
    pattern:
      - "Can | you | pay?"
      - "Yes, | I | **can.**"
    pronunciation: >-
      Al final de una frase, **can** se dice con fuerza y con la vocal abierta de *bag*. Haz oír la
      «d» de **card**: sin ella dices *car*, «auto».
    chunks: [My card is in that bag, "Yes, I can"]
    words:
      - "Yes": sí
      - I: yo
      - can: poder
      - My: mi, mis
      - card: tarjeta
      - is: está
      - in: en, dentro de
      - that: ese, esa, eso
      - bag: mochila, bolso
    exercises:
      - type: comprehension
        prompt: ¿Dónde estuvo toda la mañana la tarjeta de Ben?
        answer: En la mochila que tenía Ana.
        wrong:
          En la mochila que traía Ben.: >-
            Esa era la de Ana. Ben señala **that bag**, la suya, que estuvo con ella todo el tiempo.
          En el cuaderno de canciones.: >-
            No dice *notebook*. Dice **in that bag**: en esa mochila.
      - type: grammar
        prompt: >-
          Te preguntan *Can you read this?* ¿Cómo respondes que sí?
        answer: Yes, I can.
        wrong:
          Yes, I do.: >-
            **I do** responde a *do you*. Esta pregunta empieza con **can**.
          Yes, can.: >-
            Falta **I**. En español basta con «sí, puedo»; en inglés, no.

  - id: picture
    speaker: grace
    mood: smile
    caption: Grace levanta la servilleta de Ana.
    en: Look at this beautiful picture! Is it my cafe?
    es: ¡Miren este dibujo tan hermoso! ¿Es mi café?
    grammar: >-
      Cuando dices qué hay que mirar, **look** lleva **at**. **Beautiful** va delante de la cosa,
      igual que *large*. **Picture** sirve para un dibujo, un cuadro o una foto.
    pattern:
      - "Look | **at** | this | beautiful | picture!"
    pronunciation: >-
      Las dos palabras largas llevan la fuerza al principio. **Beautiful** suena «biúriful», con la
      «r» suave de «cara», y **picture**, «píkcher».
    chunks: [Is it my cafe, this beautiful picture, Look at this beautiful picture]
    words:
      - Look: mirar
      - at: a, hacia
      - this: este, esta, esto
      - beautiful: hermoso, hermosa
      - picture: dibujo, imagen
      - Is: es
      - it: eso (la cosa de la que se habla)
      - my: mi, mis
      - cafe: café (el lugar)
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Mira mi mochila verde»?
        answer: Look at my green bag.
        wrong:
          Look my green bag.: >-
            Falta **at**. Va siempre que dices qué hay que mirar.
          Look at my bag green.: >-
            El color va delante de la cosa: **green bag**.
      - type: dictation
        answer: Look at this beautiful picture.
        why: >-
          **Beautiful** lleva tres vocales seguidas, «eau», y una sola «l». No olvides **at**.

  - id: draw
    speaker: ana
    mood: cute
    en: Yes. I can draw, but I can't speak English.
    es: Sí. Sé dibujar, pero no sé hablar inglés.
    grammar: >-
      **Can** también es «saber hacer algo»: «sé dibujar» es **I can draw**, sin *know*. Lo
      contrario es **can't**. El verbo que sigue va solo, sin *to*.
    pattern:
      - "I | **can** | draw."
      - "I | **can't** | speak English."
    pronunciation: >-
      Di **can** rápido y sin fuerza, casi «kn», y apóyate en **draw**. En cambio, **can't** va con
      fuerza, con la boca abierta y un corte seco. Eso los distingue más que la «t».
    chunks: [I can't speak English, I can draw]
    words:
      - "Yes": sí
      - I: yo
      - can: saber (hacer algo)
      - draw: dibujar
      - but: pero
      - I: yo
      - can't: no saber (hacer algo)
      - speak: hablar
      - English: inglés
    video:
      title: Puedo, no puedo, ¿puedes?
      steps:
        - caption: >-
            Para decir que sabes o puedes hacer algo, pon **can** antes del verbo.
          tiles: "I | **can** | draw."
        - caption: >-
            **Can** es igual para todas las personas.
          tiles: "Ana | **can** | draw."
        - caption: >-
            Para negar, di **can't**, con más fuerza.
          tiles: "I | **can't** | draw."
        - caption: >-
            Para preguntar, **can** salta al principio. No lleva *do*.
          tiles: "**Can** | you | draw?"
        - caption: Responde que sí con la misma palabra.
          tiles: "Yes, | I | **can.**"
        - caption: >-
            O responde que no con **can't**.
          tiles: "No, | I | **can't.**"
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Sé hablar español»?
        answer: I can speak Spanish.
        wrong:
          I know speak Spanish.: >-
            Para algo que sabes hacer, usa **can**.
          I can to speak Spanish.: >-
            Después de **can**, el verbo va sin *to*.
      - type: translation
        prompt: No sé dibujar.
        answer: I can't draw.
        also:
          - I cannot draw.
          - I can not draw.
          - I don't know how to draw.
        why: >-
          Para algo que no sabes hacer, usa **can't** y el verbo.

  - id: make-coffee
    speaker: grace
    mood: smile
    en: Yes, you can! Can you make coffee, too?
    es: ¡Claro que sabes! ¿También sabes hacer café?
    grammar: >-
      **Yes, you can** contradice con cariño el *I can't* de Ana. **Make** es «hacer» cuando
      preparas o creas algo, como un café o un pastel. Para eso no sirve *do*.
    pattern:
      - "Can | you | **make** | coffee?"
    pronunciation: >-
      Aquí tienes los dos **can**. El primero cierra la frase y va con fuerza. El segundo pasa
      rápido, pegado a **you**. **Make** rima con *cake*.
    chunks: ["make coffee, too", "Can you make coffee, too"]
    words:
      - "Yes": sí
      - you: tú, usted
      - can: saber (hacer algo)
      - Can: saber (hacer algo)
      - you: tú, usted
      - make: hacer, preparar
      - coffee: café (la bebida)
      - too: también
    exercises:
      - type: vocabulary
        prompt: >-
          Completa «Sé hacer un pastel»: *I can ___ a cake.*
        answer: make
        wrong:
          do: >-
            Cuando «hacer» es preparar o crear algo, se dice **make**.
          draw: >-
            **Draw** es «dibujar». Preparar algo es **make**.
      - type: voice_identify
        speaker: grace
        says: It's a beautiful morning.
        why: Es Grace. Su voz es más grave que la de Ana y más aguda que la de Ben.

  - id: job
    speaker: ben
    mood: smile
    caption: Ben le da un codazo a Ana.
    en: Come on, Ana, say yes! It's a job!
    es: ¡Vamos, Ana, di que sí! ¡Es un trabajo!
    grammar: >-
      **Come** es «venir», pero **come on** sirve para animar: «¡vamos!». En **say yes** no hay nada
      que traduzca el «que» de «di que sí».
    pattern:
      - "**Say** | yes!"
    pronunciation: >-
      Distingue los dos comienzos. En **yes**, la lengua no toca el paladar: «ies». En **job** sí lo
      toca, y al final se cierran los labios: «dyab».
    chunks: [It's a job, "Come on, Ana, say yes"]
    words:
      - Come: venir
      - "on": (sirve para animar, como «¡vamos!»)
      - Ana: { gloss: nombre de persona, name: true }
      - say: decir
      - "yes": sí
      - It's: es
      - a: un, una
      - job: trabajo, empleo
    exercises:
      - type: comprehension
        prompt: ¿Qué entendió Ben antes que Ana?
        answer: Que Grace quiere contratarla.
        wrong:
          Que Grace quiere comprarle el dibujo.: >-
            Ben dice **it's a job**: es un trabajo.
          Que Grace quiere regalarle un café.: >-
            Grace le preguntó si sabe hacer café. Ben lo aclara: **it's a job**, es un trabajo.
      - type: translation
        prompt: Necesito un trabajo.
        answer: I need a job.
        also:
          - I need work.
        why: >-
          Un empleo es **a job**. No olvides empezar con **I**.

  - id: help
    speaker: grace
    mood: calm
    en: I need help in the morning, Monday to Friday.
    es: Necesito ayuda por la mañana, de lunes a viernes.
    grammar: >-
      «Por la mañana» se dice **in the morning**. Los días llevan mayúscula: **Monday**, *Tuesday*,
      *Wednesday*, *Thursday*, **Friday** y, el fin de semana, *Saturday* y *Sunday*.
    pattern:
      - "I need help | **in** | the morning."
    pronunciation: >-
      Los nombres de los días llevan la fuerza al principio: **Monday** suena «mándei» y **Friday**,
      «fráidei». En **help**, sopla la «h» y cierra los labios en la «p».
    chunks: [Monday to Friday, I need help in the morning]
    words:
      - I: yo
      - need: necesitar
      - help: ayuda
      - in: por, en (una parte del día)
      - the: el, la, los, las
      - morning: mañana (parte del día)
      - Monday: lunes
      - to: a, hasta
      - Friday: viernes
    exercises:
      - type: grammar
        prompt: >-
          Completa «Leo por la mañana»: *I read ___ the morning.*
        answer: in
        wrong:
          for: >-
            Aquí «por» no es *for*. Se dice **in the morning**.
          at: >-
            **At** va con la hora, como en *at nine*. Con **the morning** va **in**.
      - type: vocabulary
        prompt: >-
          ¿Qué día es **Friday**?
        answer: viernes
        wrong:
          lunes: >-
            El lunes es **Monday**. **Friday** es el viernes.
          feriado: >-
            Se parece un poco, pero **Friday** es el viernes.
          jueves: >-
            El jueves es *Thursday*. **Friday** es el día siguiente.

  - id: mondays
    speaker: ana
    mood: concerned
    en: I can't work on Mondays. I have class.
    es: No puedo trabajar los lunes. Tengo clase.
    grammar: >-
      Con los días no va *the*, sino **on**. *On Monday* es «el lunes»; con «s», **on Mondays**, son
      todos los lunes. **Work** es «trabajar», y *a job*, el empleo.
    pattern:
      - "I can't work | **on** | Mondays."
    pronunciation: >-
      Marca bien **can't**, o entenderán que sí puedes. La «o» de **work** no suena «o»: pasa de los
      labios redondos a la «r» inglesa, como en *worry*: «uerk».
    chunks: [I have class, I can't work on Mondays]
    words:
      - I: yo
      - can't: no poder
      - work: trabajar
      - "on": el, los (con los días)
      - Mondays: { gloss: lunes (todos), arpabet: M AH1 N D EY2 Z }
      - I: yo
      - have: tener
      - class: clase
    exercises:
      - type: grammar
        prompt: >-
          Completa «Trabajo los viernes»: *I work ___ Fridays.*
        answer: "on"
        wrong:
          the: >-
            En español dices «los viernes», pero en inglés los días llevan **on**.
          in: >-
            **In** va con *the morning*. Con los días se usa **on**.
      - type: dictation
        answer: I can't work on Mondays.
        why: >-
          Esa palabra dicha con fuerza es **can't**, con apóstrofo. **Mondays** lleva «s»: todos los
          lunes.

  - id: start
    speaker: grace
    mood: smile
    en: No problem. Can you start tomorrow at six?
    es: No hay problema. ¿Puedes empezar mañana a las seis?
    grammar: >-
      Ya tienes tres formas de decir cuándo: **at** con la hora, *on* con el día e *in* con *the
      morning*. **Tomorrow** va solo, sin ninguna de ellas.
    pattern:
      - "Can you start | tomorrow | **at** | six?"
    pronunciation: >-
      No digas «estart»: alarga la *sss* de **start** justo después de **you**. **Problem** lleva la
      fuerza al principio, no como «problema»: «práblem».
    chunks: [tomorrow at six, Can you start tomorrow at six]
    words:
      - "No": ningún, nada de
      - problem: problema
      - Can: poder
      - you: tú, usted
      - start: empezar
      - tomorrow: mañana (el día siguiente)
      - at: a la, a las (con la hora)
      - six: seis
    exercises:
      - type: translation
        prompt: Puedo empezar el lunes.
        answer: I can start on Monday.
        also:
          - I can start Monday.
          - I can begin on Monday.
          - I can begin Monday.
          - On Monday I can start.
          - On Monday I can begin.
          - Monday I can start.
          - Monday I can begin.
          - I can start this Monday.
        why: >-
          Después de **can** va el verbo solo, y «el lunes» es **on Monday**.
      - type: comprehension
        prompt: ¿Qué opina Grace de que Ana tenga clase los lunes?
        answer: No le importa y quiere que empiece mañana.
        wrong:
          No le importa y quiere que empiece el viernes.: >-
            «Viernes» es *Friday*. Grace dice **tomorrow**, mañana.
          Es un problema y le responderá mañana.: >-
            Dice **no problem**, y le pregunta si puede empezar: **start**.

  - id: get-up
    speaker: ben
    mood: tired
    en: At six? I can't get up before nine!
    es: ¿A las seis? ¡Yo no puedo levantarme antes de las nueve!
    grammar: >-
      **Get up** son dos palabras con un solo significado, «levantarse», y no lleva «me» ni «te».
      **Before** ya incluye el «de las»: **before nine**.
    pattern:
      - "I can't | **get up** | before nine."
    pronunciation: >-
      Une **get up**: entre vocales, la «t» suena como la «r» suave de «cara», «gueráp». **Before**
      lleva la fuerza al final: «bifór».
    chunks: [before nine, I can't get up before nine]
    words:
      - At: a la, a las (con la hora)
      - six: seis
      - I: yo
      - can't: no poder
      - get: ponerse
      - up: arriba, de pie
      - before: antes de
      - nine: nueve
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Me levanto a las seis»?
        answer: I get up at six.
        wrong:
          I me get up at six.: >-
            El «me» de «me levanto» no se traduce. Basta con **I get up**.
          I get up at the six.: >-
            El «las» de la hora no se traduce: **at six**.
      - type: vocabulary
        prompt: >-
          La clase es a las nueve y llegas *before class*. ¿A qué hora llegas?
        answer: "A las 8:50."
        wrong:
          "A las 9:00.": >-
            Esa es la hora de la clase. **Before** es «antes de».
          "A las 9:10.": >-
            Eso sería *late*, tarde. **Before** es «antes de».

  - id: our-teacher
    speaker: ana
    mood: suspicious
    caption: Afuera, un hombre se arregla la corbata antes de entrar.
    en: I can! Is that our teacher at the door?
    stress: [I]
    es: ¡Yo sí! ¿Ese que está en la puerta es nuestro profesor?
    grammar: >-
      **Our** vale por «nuestro», «nuestra» y sus plurales. **At** también marca un lugar: **at the
      door** es junto a la puerta, ni dentro de ella, *in*, ni sobre ella, *on*.
    pattern:
      - "Is that | **our** | teacher | **at** | the door?"
    pronunciation: >-
      Pon la fuerza en **I**: Ben no puede, pero Ana sí. Las dos «o» de **door** no suenan «u» como
      en *book*: di «dor».
    chunks: [at the door, Is that our teacher]
    words:
      - I: yo
      - can: poder
      - Is: es
      - that: ese, esa, eso
      - our: nuestro, nuestra
      - teacher: profesor, profesora
      - at: en, junto a
      - the: el, la, los, las
      - door: puerta
    exercises:
      - type: translation
        prompt: Nuestro vecino está en la puerta.
        answer: Our neighbor is at the door.
        also:
          - Our neighbor is by the door.
          - Our neighbour is at the door.
          - Our neighbour is by the door.
          - Our neighbor's at the door.
          - Our neighbour's at the door.
          - Our neighbor is at the front door.
          - Our neighbor is in the doorway.
        why: >-
          «Nuestro» es **our**, y quien espera junto a la puerta está **at the door**.
      - type: grammar
        prompt: >-
          Completa «Estas son nuestras mochilas»: *These are ___ bags.*
        answer: our
        wrong:
          ours: >-
            Delante de la cosa, **our** no lleva «s», aunque sean varias.
          your: >-
            **Your** es «tus». Sin la «y», **our**, es «nuestras».
