id: see-a-doctor
story: puebla
order: 15
level: A2
free: false
coach: elena
setting: other
scene: airport
title_en: You should see a doctor
title_es: Deberías ver a un médico
premise: El vuelo a México está por salir. Daniel está pálido.
recap: >-
  Ana invitó a Ben a Puebla, y él aceptó, aunque nunca ha volado. Daniel va en el mismo avión: en
  México lo esperan quinientas personas y un micrófono.
teaser: >-
  Última llamada. Alguien cruza el aeropuerto corriendo, con una mochila verde. ¿Por qué llega tarde
  esta vez?
can_do: Ya puedes decir qué te duele, y pedir y dar consejos.
teaches:
  language: Should, shouldn't; have to, don't have to; health
  sounds: Silent letters
facts:
  ana: Su mejor truco para aprender inglés es pedir que se lo repitan. Ahora es ella quien lo enseña.
  daniel: Los nervios le dan dolor de estómago. Aun así, decidió viajar sin un plan.
relations:
  ana: { daniel: Vecino y amigo }
  daniel: { ana: Vecina y amiga }
lines:
  - id: whats-wrong
    speaker: ana
    mood: concerned
    caption: En la sala de espera, Daniel abraza su maleta.
    en: Daniel, you look terrible. What's wrong?
    es: Daniel, te ves muy mal. ¿Qué te pasa?
    grammar: >-
      *Look at* es «mirar», pero **look** con una descripción es «verse»: **you look terrible**,
      *you look tired*. **What's wrong?** se le pregunta a quien parece estar mal.
    pattern:
      - "You | **look** | terrible."
    pronunciation: >-
      La *w* de **wrong** es muda, como la de *write*. Empieza por la *r* y termina por la nariz,
      sin soltar la *g*.
    chunks: [What's wrong, you look terrible]
    words:
      - Daniel: { gloss: nombre de persona, name: true }
      - you: tú, usted
      - look: verse, parecer
      - terrible: muy mal, terrible
      - What's: qué está
      - wrong: mal
    exercises:
      - type: vocabulary
        prompt: Tu amiga está llorando. ¿Cómo le preguntas qué le pasa?
        answer: What's wrong?
        wrong:
          What do you have?: Es «¿qué tienes?» palabra por palabra, pero pregunta qué cosas tiene.
          Who's wrong?: >-
            **Who** pregunta «quién». Aquí necesitas **what**.
      - type: translation
        prompt: Te ves feliz.
        answer: You look happy.
        also:
          - You seem happy.
          - You're looking happy.
        why: >-
          «Verse» de cierta manera es **look**, sin nada para «te».

  - id: headache
    speaker: daniel
    mood: tired
    en: I have a headache, and my stomach hurts.
    es: Tengo dolor de cabeza y me duele el estómago.
    grammar: >-
      Aquí tienes dos formas de decir qué te duele. **I have a headache** lleva **a**. Con
      **hurts**, la parte del cuerpo va primero y lleva **my**, no «el»: **my stomach hurts**.
    pattern:
      - "**My** | stomach | hurts."
    pronunciation: >-
      En estas dos palabras, *ch* suena «k». **Headache** termina en «eik», y **stomach** es
      «stá-mek», sin «e» delante.
    chunks: [my stomach hurts, a headache, I have a headache]
    words:
      - I: yo
      - have: tener
      - a: un, una
      - headache: dolor de cabeza
      - and: "y"
      - my: mi, mis
      - stomach: estómago
      - hurts: duele
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «A ella le duele el estómago»?
        answer: Her stomach hurts.
        wrong:
          Her hurts the stomach.: >-
            La parte del cuerpo va primero y dice de quién es: **her stomach**.
          Her stomach hurt.: >-
            Si duele ahora, el verbo lleva *-s*: **hurts**.
      - type: translation
        prompt: Él tiene dolor de cabeza.
        answer: He has a headache.
        also:
          - His head hurts.
          - His head aches.
          - His head is hurting.
          - He's got a headache.
          - He has got a headache.
          - His head is aching.
        why: >-
          Con **he** se usa **has**, y **headache** lleva **a** delante.

  - id: should-see
    speaker: ana
    mood: concerned
    en: You should see a doctor. We still have half an hour.
    es: Deberías ver a un médico. Todavía tenemos media hora.
    grammar: >-
      **Should** da un consejo: «deberías». Funciona como *can*: es igual para todas las personas, y
      el verbo que sigue va sin *to*.
    pattern:
      - "You | **should** | see | a doctor."
    pronunciation: >-
      Tres letras mudas: la *l* de **should**, la *l* de **half** y la *h* de **hour**. Por eso se
      dice **an hour**, todo unido: «a-náu-er».
    chunks: [half an hour, We still have half an hour, You should see a doctor]
    words:
      - You: tú, usted
      - should: debería, deberías
      - see: ver
      - a: un, una
      - doctor: médico, médica
      - We: nosotros, nosotras
      - still: todavía
      - have: tener
      - half: medio, media
      - an: un, una (ante vocal)
      - hour: hora (60 minutos)
    video:
      title: Consejos con «should»
      steps:
        - caption: Así suena una orden.
          tiles: "See | a doctor."
        - caption: >-
            Con **should** es un consejo: «deberías».
          tiles: "You | **should** | see | a doctor."
        - caption: >-
            Con *he* o *she*, ni **should** ni el verbo llevan *-s*.
          tiles: "**He** | should | see | a doctor."
        - caption: >-
            Para preguntar, **should** salta al principio.
          tiles: "**Should** | he | see | a doctor?"
        - caption: >-
            El verbo que sigue va siempre sin *to*.
          tiles: "He | should | **stay** | home."
        - caption: >-
            Para aconsejar que no, usa **shouldn't**.
          tiles: "He | **shouldn't** | stay | home."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ella debería esperar»?
        answer: She should wait.
        wrong:
          She should to wait.: >-
            Después de **should** no va **to**.
          She should waits.: >-
            Después de **should**, el verbo no lleva *-s*.
          Should wait.: >-
            Falta decir quién: **she**.
      - type: dictation
        answer: We still have half an hour.
        why: >-
          **Half** lleva una *l* y **hour** una *h* que no se oyen.

  - id: go-home
    speaker: daniel
    mood: tired
    en: No, I should go home. Sick people shouldn't fly.
    es: No, debería irme a casa. La gente enferma no debería volar.
    grammar: >-
      **Shouldn't** es *should not*, y no necesita *don't*. **Go home** va sin *to*. Y al hablar de
      la gente en general, no pongas *the*: **sick people**.
    pattern:
      - "Sick people | **shouldn't** | fly."
    pronunciation: >-
      **Shouldn't** empieza como cuando pides silencio, y tampoco suena su *l*: «shú-dent». En
      **people**, la *o* es muda: «píipl».
    chunks: [shouldn't fly, Sick people shouldn't fly, I should go home]
    words:
      - "No": "no"
      - I: yo
      - should: debería, deberías
      - go: ir, irse
      - home: en casa, a casa
      - Sick: enfermo, enferma
      - people: gente, personas
      - shouldn't: no debería, no deberías
      - fly: volar
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No deberías trabajar»?
        answer: You shouldn't work.
        wrong:
          You don't should work.: >-
            **Should** se niega solo, sin **don't**: **shouldn't**.
          You no should work.: >-
            La negación va después de **should**: **shouldn't**.
      - type: translation
        prompt: Deberíamos irnos a casa.
        answer: We should go home.
        also:
          - We should head home.
          - We should go back home.
          - We should get home.
          - We ought to go home.
          - We should leave for home.
          - We should be going home.
        why: >-
          No va **to** ni después de **should** ni antes de **home**.

  - id: fever
    speaker: ana
    mood: suspicious
    caption: Ana le toca la frente.
    en: You don't have a fever. When does it hurt?
    es: No tienes fiebre. ¿Cuándo te duele?
    grammar: >-
      «Tener fiebre» lleva **a**, como el dolor de cabeza: **have a fever**. En la pregunta,
      **does** se queda con la *-s*, y **hurt** la pierde.
    pattern:
      - "It | **hurts.**"
      - "When | **does** | it | hurt?"
    pronunciation: >-
      **Fever** lleva una «i» larga: «fíi-ver». Los dientes tocan el labio dos veces: solo con aire
      en la *f*, y haciendo vibrar la garganta en la *v*.
    chunks: [When does it hurt, a fever, You don't have a fever]
    words:
      - You: tú, usted
      - don't: no (delante de un verbo)
      - have: tener
      - a: un, una
      - fever: fiebre
      - When: cuándo
      - does: (marca la pregunta sobre él, ella o eso)
      - it: eso (la cosa de la que se habla)
      - hurt: doler
    exercises:
      - type: grammar
        prompt: ¿Cómo pregunta un médico «¿Dónde duele?»?
        answer: Where does it hurt?
        wrong:
          Where does it hurts?: >-
            La *-s* ya está en **does**: **hurt** va sin ella.
          Where it hurts?: >-
            La pregunta necesita **does** antes de **it**.
      - type: voice_identify
        speaker: ana
        says: We should wait here.
        why: Es Ana. Dijo «Deberíamos esperar aquí».

  - id: only-when
    speaker: daniel
    mood: concerned
    en: Only when I think about my talk.
    es: Solo cuando pienso en mi charla.
    grammar: >-
      «Pensar en» algo es **think about**, no *think in*. **When** sirve para preguntar «¿cuándo?» y
      también para responder «cuando».
    pattern:
      - "I | think | **about** | my talk."
    pronunciation: >-
      La *l* de **talk** es muda, como la de *walk*. Para **think**, asoma la lengua entre los
      dientes y sopla.
    chunks: [about my talk, I think about my talk]
    words:
      - Only: solo, solamente
      - when: cuando
      - I: yo
      - think: creer, pensar
      - about: sobre, acerca de
      - my: mi, mis
      - talk: charla
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Pienso en mi familia»: *I think ___ my family*.
        answer: about
        wrong:
          in: >-
            Aquí «en» no es **in**: se dice **think about**.
          "on": >-
            **On** es «sobre» una superficie. Con **think** va **about**.
          after: >-
            **After** es «después de». Con **think** va **about**.
      - type: comprehension
        prompt: ¿Cuándo se siente mal Daniel?
        answer: Al pensar en su charla.
        wrong:
          Al pensar en el avión.: >-
            El del miedo a volar es Ben. Daniel dice **my talk**: «mi charla».
          Cada vez que se queda solo.: >-
            **Only when** es «solo cuando»: no habla de estar a solas.

  - id: nervous
    speaker: ana
    mood: smile
    en: You aren't sick, you're nervous. You have to breathe.
    es: No estás enfermo, estás nervioso. Tienes que respirar.
    grammar: >-
      **Have to** es «tener que». Es más fuerte que *should*: ya no es un consejo, sino algo
      necesario. Ese «que» se dice **to**, nunca *that*.
    pattern:
      - "You | **have to** | breathe."
    pronunciation: >-
      En **have to**, la *v* suele sonar como *f*. La *e* final de **breathe** es muda: termina con
      la lengua entre los dientes, como en la «d» de «nada».
    chunks: [You have to breathe, you're nervous, You aren't sick]
    words:
      - You: tú, usted
      - aren't: no estás
      - sick: enfermo, enferma
      - you're: estás
      - nervous: nervioso, nerviosa
      - You: tú, usted
      - have: tener
      - to: que (en «tener que»)
      - breathe: respirar
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Tengo que trabajar»?
        answer: I have to work.
        wrong:
          I have that work.: >-
            El «que» de «tener que» es **to**.
          I have work.: >-
            Eso es «tengo trabajo». Falta **to**.
      - type: comprehension
        prompt: Según Ana, ¿qué tiene Daniel?
        answer: Nervios, nada más.
        wrong:
          Un poco de fiebre.: >-
            Ya lo comprobó: **you don't have a fever**.
          Un problema al respirar.: >-
            **You have to breathe** es su remedio. Antes dice **you aren't sick**.

  - id: spanish
    speaker: daniel
    mood: concerned
    en: I don't have a plan for this. Can we speak Spanish?
    es: No tengo un plan para esto. ¿Podemos hablar en español?
    grammar: >-
      **Can we** sirve para pedir o proponer algo. El idioma puede ir justo después de **speak**,
      sin «en», y siempre lleva mayúscula: **Spanish**.
    pattern:
      - "**Can we** | speak | Spanish?"
    pronunciation: >-
      Ni «espik» ni «espanish». Empieza las dos con un silbido, *sss*, y pasa de la *k* de **speak**
      a la *s* sin ninguna vocal.
    chunks: [Can we speak Spanish, a plan for this, I don't have a plan]
    words:
      - I: yo
      - don't: no (delante de un verbo)
      - have: tener
      - a: un, una
      - plan: plan
      - for: para
      - this: este, esta, esto
      - Can: poder
      - we: nosotros, nosotras
      - speak: hablar
      - Spanish: español
    exercises:
      - type: dictation
        answer: Can we speak Spanish?
        why: >-
          **Speak** y **Spanish** empiezan con *s*, sin *e* delante.
      - type: comprehension
        prompt: ¿Por qué sorprende lo que pide Daniel?
        answer: Él puso la regla de usar solo inglés.
        wrong:
          Él nunca aprendió a hablar español.: >-
            Daniel es de Bogotá. Lo raro es que rompa su regla: **only English**.
          Él ya tenía un plan para este momento.: >-
            Al contrario, dice **I don't have a plan**. Lo raro es que pida español.

  - id: only-english
    speaker: ana
    mood: cute
    caption: Ana lleva meses esperando este momento.
    en: Sorry, neighbor. Only English. It doesn't have to be perfect.
    es: Lo siento, vecino. Solo inglés. No tiene que ser perfecto.
    grammar: >-
      **Doesn't have to** no prohíbe nada: dice que no hace falta. A diferencia de *should*, **have
      to** se niega con *don't* o **doesn't**.
    pattern:
      - "It | **doesn't** | have to | be perfect."
    pronunciation: >-
      En **neighbor**, las letras *gh* son mudas: «néi-ber». **Perfect** lleva la fuerza al
      principio, no como «perfecto».
    chunks: [be perfect, It doesn't have to be perfect, "Sorry, neighbor"]
    words:
      - Sorry: lo siento
      - neighbor: vecino, vecina
      - Only: solo, solamente
      - English: inglés
      - It: eso (la cosa de la que se habla)
      - doesn't: no (con él, ella o eso)
      - have: tener
      - to: que (en «tener que»)
      - be: ser, estar
      - perfect: { gloss: "perfecto, perfecta", arpabet: P ER1 F IH0 K T }
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Qué significa *You don't have to come*?
        answer: No hace falta que vengas.
        wrong:
          Tienes prohibido venir.: >-
            **Don't have to** no prohíbe: puedes venir si quieres.
          Te aconsejo que no vengas.: >-
            Ese consejo sería **you shouldn't come**.
      - type: voice_identify
        speaker: daniel
        says: This airport is very big.
        why: Es Daniel. Dijo «Este aeropuerto es muy grande».

  - id: what-should
    speaker: daniel
    mood: calm
    caption: Daniel respira hondo.
    en: What should I do if I don't understand a question?
    es: ¿Qué debería hacer si no entiendo una pregunta?
    grammar: >-
      Para pedir consejo, pon **should** antes de **I**: **What should I do?** Aquí **do** no marca
      la pregunta: es el verbo «hacer».
    pattern:
      - "What | **should** | I | do?"
    pronunciation: >-
      Une **should I**, sin *l*: «shu-dái». En **question** la *u* suena, y *ti* se dice «ch»:
      «kués-chen».
    chunks: [understand a question, if I don't understand a question, What should I do]
    words:
      - What: qué
      - should: debería, deberías
      - I: yo
      - do: hacer
      - if: si (condición)
      - I: yo
      - don't: no (delante de un verbo)
      - understand: entender
      - a: un, una
      - question: pregunta
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Adónde debería ir?»?
        answer: Where should I go?
        wrong:
          Where I should go?: >-
            En la pregunta, **should** va antes de **I**.
          Where do I should go?: >-
            **Should** pregunta solo, sin **do**.
      - type: translation
        prompt: No entiendo la pregunta.
        answer: I don't understand the question.
        also:
          - I can't understand the question.
          - I don't get the question.
        why: >-
          Para negar **understand** hace falta **don't**.

  - id: say-it-again
    speaker: ana
    mood: smile
    en: Ask them to say it again. It worked for me.
    es: Pídeles que la repitan. A mí me funcionó.
    grammar: >-
      «Pedirle a alguien que haga algo» es **ask**, la persona y **to** con el verbo. Es el mismo
      orden de *she wants me to work*.
    pattern:
      - "Ask | them | **to say** | it again."
    pronunciation: >-
      No te saltes la *k* de **ask** antes de **them**. Une **say it again** como una sola palabra,
      con la fuerza al final: «sei-i-ra-guén».
    chunks: [It worked for me, say it again, Ask them to say it again]
    words:
      - Ask: pedir
      - them: los, las, les
      - to: (une dos verbos)
      - say: decir
      - it: lo, la
      - again: otra vez
      - It: eso (la cosa de la que se habla)
      - worked: funcionó
      - for: para
      - me: me, mí, yo
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Pídele a ella que espere»?
        answer: Ask her to wait.
        wrong:
          Ask her that wait.: >-
            Aquí «que» no es **that**: se usa **to** con el verbo.
          Ask she to wait.: >-
            Después de un verbo, **she** cambia a **her**.
      - type: comprehension
        prompt: ¿Qué le aconseja Ana a Daniel?
        answer: Pedir que le repitan la pregunta.
        wrong:
          Repetir la charla desde el principio.: >-
            Quienes repiten son ellos: **ask them to say it again**.
          Pedir que trabajen para ella.: >-
            **It worked for me** es «a mí me funcionó».

  - id: wheres-ben
    speaker: daniel
    mood: smile
    caption: Llaman a abordar. Junto a ellos hay un asiento vacío.
    en: Thanks, I feel better. We have to go. But where's Ben?
    es: Gracias, me siento mejor. Tenemos que irnos. Pero ¿dónde está Ben?
    grammar: >-
      **Feel** ya es «sentirse» y **go** ya es «irse»: no añadas nada para «me» o «nos». **Better**
      también sirve para la salud.
    pattern:
      - "I | **feel** | better."
    pronunciation: >-
      Estira la «i» de **feel**, como sonriendo. En **better**, la doble *t* es un toque rápido,
      como la «r» de «pero».
    chunks: [But where's Ben, We have to go, I feel better]
    words:
      - Thanks: gracias
      - I: yo
      - feel: sentirse
      - better: mejor
      - We: nosotros, nosotras
      - have: tener
      - to: que (en «tener que»)
      - go: ir, irse
      - But: pero
      - where's: dónde está
      - Ben: { gloss: nombre de persona, name: true }
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Me siento enfermo»?
        answer: I feel sick.
        wrong:
          I feel me sick.: >-
            **Feel** ya significa «sentirse»: sobra **me**.
          Me feel sick.: >-
            Quien siente es **I**, no **me**.
          I sit sick.: >-
            **Sit** es «sentarse». «Sentirse» es **feel**.
      - type: dictation
        answer: We have to go.
        why: >-
          Aunque suene con *f*, se escribe **have to**.
