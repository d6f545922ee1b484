id: never-drinks
story: cafe
order: 7
level: A1
free: false
coach: elena
setting: cafe
scene: cafe
title_en: He never drinks it
title_es: Nunca se lo toma
premise: Un té que se enfría y una foto junto a la caja.
recap: >-
  Las mochilas volvieron con sus dueños. Grace vio el dibujo de Ana en una servilleta y le dio
  trabajo por las mañanas. En ese momento apareció en la puerta Sam, el profesor, arreglándose la
  corbata.
teaser: >-
  Grace lee la carta dos veces y la guarda en el delantal. Por primera vez, se equivoca con un
  pedido.
can_do: Ya puedes hablar de tu familia, decir la edad y contar qué hace alguien cada día.
teaches:
  language: Third person; does, doesn't; always, sometimes, never; when; family; age
  sounds: >-
    -s endings; voiceless th
facts:
  ana: >-
    Su madre la llama todas las noches desde Puebla. En el café no se le escapa nada, y menos una
    sonrisa.
  grace: >-
    Tiene una hija de 36 años que vive en Riverton y no viene a verla. Cada mañana le quita el polvo
    a su foto.
relations:
  grace: { sam: Cliente más fiel }
  sam: { grace: Amiga del café }
lines:
  - id: every-day
    speaker: grace
    mood: calm
    caption: Una semana después. Sam se va y Ana recoge su mesa.
    en: Sam comes every day. He always asks for tea.
    es: Sam viene todos los días. Siempre pide té.
    grammar: >-
      Cuando hablas de él o de ella, casi todos los verbos llevan una «s»: *I come*, pero **Sam
      comes**. *Can* no la lleva. «Pedir algo» es **ask for**. **Always** va justo antes de ese
      verbo.
    pattern:
      - "I | come | every day."
      - "Sam | **comes** | every day."
    pronunciation: >-
      **Comes** es una sola sílaba, porque la «e» no suena: «kams». Arma **asks** despacio, sin
      meter vocales: «as», «ask», «asks».
    chunks: [asks for tea, He always asks for tea, Sam comes every day]
    words:
      - Sam: { gloss: nombre de persona, name: true }
      - comes: viene
      - every: cada
      - day: día
      - He: él
      - always: siempre
      - asks: pide
      - for: por
      - tea: té
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ana trabaja todos los días»?
        answer: Ana works every day.
        wrong:
          Ana work every day.: >-
            Hablas de ella, así que el verbo lleva «s»: **works**.
          Ana works every days.: >-
            **Every** es «cada», así que **day** va sin «s».
      - type: dictation
        answer: He always asks for tea.
        why: >-
          Con **he**, el verbo lleva «s», aunque cueste oírla: **asks**.

  - id: cold
    speaker: ana
    mood: suspicious
    caption: La taza está llena.
    en: But his tea is cold. Does he like it?
    es: Pero su té está frío. ¿Le gusta?
    grammar: >-
      Para preguntar por él, *do* cambia a **does**. La «s» ya está ahí, así que **like** va sin
      ella. **Like** se arma como «querer», no como «gustar»: *he likes it*, igual que «él lo
      quiere».
    pattern:
      - "He | **likes** | it."
      - "**Does** | he | like | it?"
    pronunciation: >-
      **Does** no conserva la «u» de *do*: suena «das», con un zumbido al final. Termina **cold**
      con sus dos consonantes: «kould».
    chunks: [Does he like it, his tea is cold]
    words:
      - But: pero
      - his: su, sus (de él)
      - tea: té
      - is: está
      - cold: frío, fría
      - Does: (marca la pregunta sobre él, ella o eso)
      - he: él
      - like: gustar
      - it: lo, la
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿A Ben le gusta el café?»?
        answer: Does Ben like coffee?
        wrong:
          Does Ben likes coffee?: >-
            La «s» ya va en **does**, así que **like** no la lleva.
          Do Ben like coffee?: >-
            Preguntas por él, así que *do* cambia a **does**.
      - type: translation
        prompt: Me gusta este té.
        answer: I like this tea.
        also: []
        why: >-
          «Me gusta» empieza por la persona: **I like**. Después va la cosa.

  - id: never
    speaker: grace
    mood: calm
    en: I don't know. He never drinks it.
    es: No sé. Nunca se lo toma.
    grammar: >-
      **Never** va antes del verbo, como *always*, y **drinks** conserva su «s». En español puedes
      decir «no lo toma nunca»; en inglés, **never** ya niega y no lleva otro «no».
    pattern:
      - "He | **never** | drinks | it."
    pronunciation: >-
      Pasa la «s» de **drinks** a la palabra siguiente y no la perderás: «drink-sit». Tras una «k»,
      esa «s» silba, sin zumbido.
    chunks: [never drinks it, He never drinks it]
    words:
      - I: yo
      - don't: no (delante de un verbo)
      - know: saber
      - He: él
      - never: nunca
      - drinks: toma, bebe
      - it: lo, la
    video:
      title: La «s» de él y de ella
      steps:
        - caption: >-
            Con **I**, el verbo no cambia.
          tiles: "**I** | drink | tea."
        - caption: Si hablas de él o de ella, añade una «s».
          tiles: "He | **drinks** | tea."
        - caption: >-
            **Always**, «siempre», va justo antes del verbo.
          tiles: "He | **always** | drinks | tea."
        - caption: >-
            **Never**, «nunca», va en el mismo lugar, sin otro «no».
          tiles: "He | **never** | drinks | tea."
        - caption: >-
            Al preguntar, la «s» pasa a **does** y el verbo la pierde.
          tiles: "**Does** | he | drink | tea?"
        - caption: >-
            Al negar pasa lo mismo: la «s» va en **doesn't**.
          tiles: "He | **doesn't** | drink | tea."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ben no paga nunca»?
        answer: Ben never pays.
        wrong:
          Ben never pay.: >-
            Hablas de él: el verbo lleva «s», también después de **never**.
          Ben no pays never.: >-
            En inglés se niega una sola vez. Basta con **never** antes del verbo.
      - type: comprehension
        prompt: ¿Qué tiene de raro la costumbre de Sam?
        answer: Pide té a diario y no lo prueba.
        wrong:
          Pide té a diario y no lo paga.: >-
            «Pagar» es *pay*. Grace dice **he never drinks it**: nunca se lo toma.
          Pide té a diario y lo toma frío.: >-
            El té se enfría, pero él no se lo toma: **never** es «nunca».

  - id: smiles
    speaker: ana
    mood: cute
    en: He smiles when you bring it to his table.
    stress: [you]
    es: Sonríe cuando usted se lo lleva a la mesa.
    grammar: >-
      **When**, «cuando», une dos frases, y cada una dice quién hace qué. **He smiles** lleva «s» y
      **you bring** no, aunque **you** signifique «usted».
    pattern:
      - "He smiles | **when** | you bring it."
    pronunciation: >-
      **Smiles** empieza con un silbido y acaba con un zumbido, sin ninguna «e»: «smails». Haz una
      pausa breve antes de **when**.
    chunks: [to his table, when you bring it to his table]
    words:
      - He: él
      - smiles: sonríe
      - when: cuando
      - you: tú, usted
      - bring: traer, llevar
      - it: lo, la
      - to: a, hasta
      - his: su, sus (de él)
      - table: mesa
    exercises:
      - type: comprehension
        prompt: ¿Qué insinúa Ana?
        answer: Que Sam viene para ver a Grace.
        wrong:
          Que Sam viene para ver a Ana.: >-
            Ana dice *when you bring it*, y le habla a Grace. **You** es ella.
          Que Sam viene porque le gusta su mesa.: >-
            No sonríe por la mesa, sino **when you bring it**: cuando Grace le lleva el té.
      - type: grammar
        prompt: >-
          Completa «Ben sonríe cuando escribe»: *Ben smiles ___.*
        answer: when he writes
        wrong:
          when writes: >-
            Falta **he**. Después de **when** hay que volver a decir quién.
          when he write: >-
            Con **he**, el segundo verbo también lleva «s»: **writes**.

  - id: everyone
    speaker: grace
    mood: cute
    caption: Grace se pone roja.
    en: Oh, he smiles at everyone. Make the coffee, Ana.
    es: Ay, él le sonríe a todo el mundo. Haz el café, Ana.
    grammar: >-
      Igual que *look*, *smile* usa **at** para decir hacia quién. **Everyone** es «todo el mundo» y
      se usa para personas; para cosas ya conoces *everything*.
    pattern:
      - "He smiles | **at** | everyone."
    pronunciation: >-
      Une **smiles at** para que se oiga la «s»: «smáil-sat». **Everyone** lleva la fuerza al
      principio y termina como el número *one*: «évriuan».
    chunks: ["Make the coffee, Ana", he smiles at everyone]
    words:
      - Oh: ay, ah
      - he: él
      - smiles: sonríe
      - at: a, hacia
      - everyone: todos, todo el mundo
      - Make: hacer, preparar
      - the: el, la, los, las
      - coffee: café (la bebida)
      - Ana: { gloss: nombre de persona, name: true }
    exercises:
      - type: vocabulary
        prompt: >-
          Completa «Grace conoce a todo el mundo»: *Grace knows ___.*
        answer: everyone
        wrong:
          everything: >-
            **Everything** es para cosas: dirías que Grace lo sabe todo. Para personas,
            **everyone**.
          every: >-
            **Every** es «cada» y no puede ir solo. «Todo el mundo» es **everyone**.
      - type: voice_identify
        speaker: grace
        says: I know his name.
        why: Es Grace. Su voz es más grave que la de Ana.

  - id: photo
    speaker: ana
    mood: calm
    caption: Ana señala una foto vieja junto a la caja.
    en: Okay, okay. Who's the girl in this photo?
    es: Bueno, bueno. ¿Quién es la niña de esta foto?
    grammar: >-
      **Who's** es *who is*: «¿quién es?». En español dices «la niña de la foto»; en inglés, la
      gente está dentro de las fotos: **in this photo**.
    pattern:
      - "**Who's** | the girl | **in** | this photo?"
    pronunciation: >-
      La «w» de **who's** es muda: sopla la «h» y di «uus». En **girl** no suena ninguna «i»; lleva
      la vocal de *work*: «guerl».
    chunks: [in this photo, Who's the girl]
    words:
      - Okay: bien
      - okay: bien
      - Who's: quién es
      - the: el, la, los, las
      - girl: niña, chica
      - in: en, dentro de
      - this: este, esta, esto
      - photo: foto
    exercises:
      - type: translation
        prompt: ¿Quién es tu profesor?
        answer: Who's your teacher?
        also:
          - Who's your professor?
          - Who is your teacher?
          - Who is your professor?
        why: >-
          «¿Quién es?» se dice **who's**, que es *who is*.
      - type: vocabulary
        prompt: >-
          Completa «el profesor de la foto»: *the teacher ___ the photo*.
        answer: in
        wrong:
          "on": >-
            **On** sería encima del papel. Quien sale en una foto está dentro de ella: **in the
            photo**.
          at: >-
            **At** marca un lugar, como en *at the door*. Quien sale en una foto está **in the
            photo**.

  - id: daughter
    speaker: grace
    mood: smile
    en: That's my daughter. She's thirty-six years old now.
    es: Esa es mi hija. Ahora tiene treinta y seis años.
    grammar: >-
      La edad, como el hambre, no va con *have*. **She's** es *she is*, «ella es», y sigue el número
      con **years old**. También vale el número a secas, pero si dices **years**, di también
      **old**.
    pattern:
      - "**She's** | thirty-six | years old."
    pronunciation: >-
      Empieza **thirty** soplando con la lengua entre los dientes, como en *thank*. Si le pones una
      «d», dices *dirty*, «sucio». La «gh» de **daughter** es muda.
    chunks: [years old now, She's thirty-six years old now, That's my daughter]
    words:
      - That's: ese es, esa es, eso es
      - my: mi, mis
      - daughter: hija
      - She's: ella es, ella está
      - thirty-six: { gloss: treinta y seis, arpabet: TH ER2 T IY0 S IH1 K S }
      - years: años
      - old: de edad
      - now: ahora
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Tengo cuarenta años»?
        answer: I'm forty years old.
        wrong:
          I have forty years.: >-
            En inglés la edad no se tiene. Se dice con **I'm**.
          I'm forty years.: >-
            Si dices **years**, hace falta **old**. También vale *I'm forty*, a secas.
      - type: translation
        prompt: Mi hija tiene seis años.
        answer: My daughter is six years old.
        also:
          - My daughter is six.
          - My daughter's six years old.
          - My daughter's six.
        why: >-
          La edad va con **is**, no con *have*.

  - id: live
    speaker: ana
    mood: smile
    en: She's beautiful. Does she live here?
    es: Es hermosa. ¿Vive aquí?
    grammar: >-
      **Beautiful** no tiene masculino ni femenino, así que solo **she** indica que hablas de una
      mujer. Como con *he*, la pregunta lleva **does** y el verbo va sin «s».
    pattern:
      - "She | **lives** | here."
      - "**Does** | she | live | here?"
    pronunciation: >-
      **She** empieza como cuando pides silencio. La «i» de **live** es corta y relajada; si la
      alargas, dices *leave*, «irse».
    chunks: [live here, Does she live here]
    words:
      - She's: ella es, ella está
      - beautiful: hermoso, hermosa
      - Does: (marca la pregunta sobre él, ella o eso)
      - she: ella
      - live: vivir
      - here: aquí
    exercises:
      - type: translation
        prompt: ¿Dónde vive ella?
        answer: Where does she live?
        also:
          - Where is she living?
        why: >-
          Después de **where**, la pregunta sigue igual: **does she live**, sin «s» en el verbo.
      - type: grammar
        prompt: Te preguntan por Grace. ¿Cómo dices «Trabaja aquí»?
        answer: She works here.
        wrong:
          He works here.: >-
            **He** es «él». Para una mujer, **she**.
          Works here.: >-
            Falta **she**. En inglés hay que decir quién trabaja.
          She work here.: >-
            Con **she**, el verbo lleva «s»: **works**.

  - id: doesnt-come
    speaker: grace
    mood: concerned
    en: Yes, but she doesn't come. She never has time.
    es: Sí, pero no viene. Nunca tiene tiempo.
    grammar: >-
      Con él o ella, *don't* cambia a **doesn't** y el verbo va sin «s»: **she doesn't come**.
      *Have* es especial: en vez de añadir una «s», se convierte en **has**.
    pattern:
      - "She | **doesn't** | come."
      - "She | never | **has** | time."
    pronunciation: >-
      **Doesn't** tiene dos sílabas, con la fuerza en la primera: «dásent». En **has**, cuida los
      dos extremos: el soplo al empezar y el zumbido al terminar.
    chunks: [She never has time, she doesn't come]
    words:
      - "Yes": sí
      - but: pero
      - she: ella
      - doesn't: no (con él, ella o eso)
      - come: venir
      - She: ella
      - never: nunca
      - has: tiene
      - time: tiempo
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ella no tiene té»?
        answer: She doesn't have tea.
        wrong:
          She doesn't has tea.: >-
            La «s» ya va en **doesn't**, así que el verbo vuelve a ser **have**.
          She don't have tea.: >-
            Con **she**, *don't* cambia a **doesn't**.
      - type: comprehension
        prompt: Según Grace, ¿por qué no viene su hija?
        answer: Porque siempre está ocupada.
        wrong:
          Porque vive en otra ciudad.: >-
            Ana pregunta si vive aquí y Grace responde **yes**. Lo que le falta es tiempo.
          Porque nunca tiene dinero.: >-
            «Dinero» es *money*. Lo que nunca tiene es **time**, tiempo.
      - type: dictation
        answer: She never has time.
        why: >-
          Con **she**, *have* se convierte en **has**.

  - id: mother
    speaker: ana
    mood: calm
    en: My mother calls every night. Do you call her?
    stress: [her]
    es: Mi madre llama todas las noches. ¿Usted la llama a ella?
    grammar: >-
      **My mother** es «ella», y por eso **calls** lleva «s». El «la» de «la llama» es **her** y va
      después del verbo, igual que *him* cuando hablas de un hombre.
    pattern:
      - "Do you call | him?"
      - "Do you call | **her?**"
    pronunciation: >-
      **Mother** rima con *other*: «máder». Su «th» vibra, al contrario que la de *thirty*. Haz oír
      la diferencia entre **calls**, con zumbido, y **call**.
    chunks: [Do you call her, My mother calls every night]
    words:
      - My: mi, mis
      - mother: madre
      - calls: llama
      - every: cada
      - night: noche
      - Do: (marca la pregunta)
      - you: tú, usted
      - call: llamar
      - her: la, le, ella
    exercises:
      - type: grammar
        prompt: Hablas de Grace. ¿Cómo dices «La conozco»?
        answer: I know her.
        wrong:
          I know she.: >-
            **She** va antes del verbo. Después del verbo se dice **her**.
          I know him.: >-
            **Him** es para un hombre. Para una mujer, **her**.
      - type: translation
        prompt: Mi madre vive en México.
        answer: My mother lives in Mexico.
        also:
          - My mother lives in México.
          - My mom lives in Mexico.
          - My mom lives in México.
          - My mum lives in Mexico.
          - My mum lives in México.
          - My mother is living in Mexico.
          - My mother is living in México.
          - My mom is living in Mexico.
          - My mom is living in México.
        why: >-
          Hablas de ella, así que el verbo lleva «s»: **lives**.

  - id: five-minutes
    speaker: grace
    mood: tired
    en: "Sometimes. She always says, \"I have five minutes.\""
    es: >-
      A veces. Siempre dice: «Tengo cinco minutos».
    grammar: >-
      **Sometimes** queda entre *never* y **always**, y basta como respuesta. Grace repite las
      palabras de su hija tal cual: por eso dice **I have** y no *she has*.
    pattern:
      - "never | **sometimes** | always"
    pronunciation: >-
      *Say* suena «sei», pero **says** pierde la «i»: «ses». **Sometimes** tiene solo dos sílabas,
      con la fuerza en la primera: «sámtaims».
    chunks: [I have five minutes, She always says]
    words:
      - Sometimes: { gloss: a veces, arpabet: S AH1 M T AY2 M Z }
      - She: ella
      - always: siempre
      - says: dice
      - I: yo
      - have: tener
      - five: cinco
      - minutes: minutos
    exercises:
      - type: vocabulary
        prompt: >-
          Tomas té unos días sí y otros no. Completa: *I ___ drink tea.*
        answer: sometimes
        wrong:
          always: >-
            **Always** es «siempre». Unos días sí y otros no es **sometimes**.
          never: >-
            **Never** es «nunca». Unos días sí y otros no es **sometimes**.
      - type: translation
        prompt: Ella siempre dice que sí.
        answer: She always says yes.
        also: []
        why: >-
          **Always** va antes del verbo, y **says** lleva «s». El «que» no se traduce.

  - id: letter
    speaker: ana
    mood: concerned
    caption: El cartero deja un sobre con un sello rojo.
    en: Grace, this letter is for you. From the bank.
    stress: [you]
    es: Grace, esta carta es para usted. Del banco.
    grammar: >-
      **For** dice para quién es algo, y **from**, de quién viene. Una carta es **a letter**; no la
      confundas con *card*, que es «tarjeta».
    pattern:
      - "It's | **for** | you."
      - "It's | **from** | the bank."
    pronunciation: >-
      Las dos «t» de **letter** son un solo toque de la lengua, como la «r» de «cara»: «lérer».
      **Bank** rima con *thank*: no pierdas la «k».
    chunks: [From the bank, this letter is for you]
    words:
      - Grace: { gloss: nombre de persona, name: true }
      - this: este, esta, esto
      - letter: carta
      - is: es
      - for: para
      - you: tú, usted
      - From: de (origen)
      - the: el, la, los, las
      - bank: banco
    exercises:
      - type: vocabulary
        prompt: >-
          Tu madre te escribió. Completa: *This letter is ___ my mother.*
        answer: from
        wrong:
          for: >-
            Con **for**, la carta sería para ella. Viene de ella: **from**.
          to: >-
            Con **to**, la carta iría dirigida a ella. Viene de ella: **from**.
      - type: translation
        prompt: Este té es para ti.
        answer: This tea is for you.
        also:
          - This tea's for you.
        why: >-
          «Para ti» se dice **for you**.
