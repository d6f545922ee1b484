id: what-are-you-doing
story: cinco-minutos
order: 10
level: A1
free: false
coach: marco
setting: office
scene: office
title_en: What are you doing?
title_es: ¿Qué estás haciendo?
premise: La jefa vuelve antes de tiempo. La impresora no se calla.
recap: >-
  Después de un desvío hasta el río, Ana encontró la oficina de Daniel. Él estaba seguro de que su
  jefa no vendría. Pero llegó un taxi, y Ana apenas tuvo tiempo de subir corriendo con su cartel.
teaser: >-
  Ana sale de su escondite y ve a Kate de cerca por primera vez. ¿O no es la primera?
can_do: Ya puedes decir qué estás haciendo y preguntar por cantidades.
teaches:
  language: Present progressive; who; how many
  sounds: The -ing ending; thirteen/thirty
facts:
  daniel: Les tiene tanto miedo a las reuniones que las ensaya. Y miente muy mal.
  kate: Dirige la editorial y vive mirando el reloj. Bastó una dirección para dejarla callada.
relations:
  daniel: { kate: Jefa }
  kate: { daniel: Empleado }
lines:
  - id: what-doing
    speaker: kate
    mood: suspicious
    caption: Entra Kate, la jefa, con su maleta. De Ana, ni rastro.
    en: Daniel, it's nine thirty. What are you doing?
    es: Daniel, son las nueve y media. ¿Qué estás haciendo?
    grammar: >-
      La terminación **-ing** es nuestro «-ando» o «-iendo»: *do*, **doing**. Para lo que pasa
      ahora, el inglés la usa aunque tú digas solo «¿qué haces?».
    pattern:
      - "What | are | you | **doing?**"
    pronunciation: >-
      Termina **doing** por la nariz, con la «n» de «tengo», y detente antes de que suene la *g*.
    chunks: [What are you doing, it's nine thirty]
    words:
      - Daniel: { gloss: nombre de persona, name: true }
      - it's: es la, son las (con la hora)
      - nine: nueve
      - thirty: { gloss: treinta, arpabet: TH ER1 T IY0 }
      - What: qué
      - are: estás
      - you: tú, usted
      - doing: haciendo
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Por qué estás esperando?»?
        answer: Why are you waiting?
        wrong:
          Why do you waiting?: >-
            Con **-ing** se pregunta con **are**, no con **do**.
          Why are you wait?: >-
            «Esperando» necesita **-ing**: **waiting**.
      - type: dictation
        answer: What are you doing?
        why: >-
          La *g* de **doing** no se suelta al hablar, pero se escribe.

  - id: practicing
    speaker: daniel
    mood: concerned
    en: Kate! I'm practicing for the meeting.
    es: ¡Kate! Estoy ensayando para la reunión.
    grammar: >-
      Como en «estoy ensayando», hacen falta dos piezas: **I'm** y el verbo con **-ing**. *Practice*
      pierde su *e* final. **Meeting** termina igual, pero es una cosa: «reunión».
    pattern:
      - "I'm | **practicing.**"
    pronunciation: >-
      La terminación **-ing** nunca lleva la fuerza. Ponla al principio de las dos palabras y deja
      el final suave: «prák-ti-sing» y «míi-ring», con la «r» de «cara».
    chunks: [for the meeting, I'm practicing for the meeting]
    words:
      - Kate: { gloss: nombre de persona, name: true }
      - I'm: estoy
      - practicing: ensayando, practicando
      - for: para
      - the: el, la, los, las
      - meeting: reunión
    video:
      title: Lo que pasa ahora
      steps:
        - caption: >-
            Así dices lo que haces siempre: «trabajo».
          tiles: "I | **work.**"
        - caption: >-
            Para ahora mismo, usa **am** y añade **-ing**: «estoy trabajando».
          tiles: "I | am | **working.**"
        - caption: >-
            Con *he* o *she*, **am** cambia a **is**.
          tiles: "She | **is** | working."
        - caption: >-
            Con *you*, *we* o *they*, cambia a **are**.
          tiles: "You | **are** | working."
        - caption: >-
            Para preguntar, **are** salta al principio.
          tiles: "**Are** | you | working?"
        - caption: >-
            Para negar, pon **not** antes del verbo con *-ing*.
          tiles: "I | am | **not** | working."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Estoy comiendo»?
        answer: I'm eating.
        wrong:
          I eating.: >-
            Falta «estoy»: **I'm**.
          I'm eat.: >-
            «Comiendo» necesita **-ing**: **eating**.
      - type: comprehension
        prompt: ¿Qué excusa da Daniel?
        answer: Que se prepara para una reunión.
        wrong:
          Que acaba de salir de una reunión.: >-
            Dice **for the meeting**, «para la reunión»: todavía no ocurre.
          Que va a un mitin político.: >-
            **Meeting** suena a «mitin», pero es cualquier reunión.

  - id: printing
    speaker: kate
    mood: suspicious
    caption: Detrás de Daniel siguen saliendo hojas.
    en: The printer is working, too. What's it printing?
    stress: [too]
    es: La impresora también está trabajando. ¿Qué está imprimiendo?
    grammar: >-
      Con una cosa se usa **is**: **the printer is working**. En la pregunta no puede faltar **it**,
      que ocupa el lugar de la impresora.
    pattern:
      - "What's | **it** | printing?"
    pronunciation: >-
      En **working** no suena una «o». Pasa de la *w* directo a la *r*, con la lengua hacia atrás y
      sin tocar el paladar.
    chunks: [What's it printing, "The printer is working, too"]
    words:
      - The: el, la, los, las
      - printer: impresora
      - is: está
      - working: trabajando
      - too: también
      - What's: qué está
      - it: eso (la cosa de la que se habla)
      - printing: imprimiendo
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Mi jefa está esperando»?
        answer: My boss is waiting.
        wrong:
          My boss are waiting.: >-
            **My boss** es «ella», así que va con **is**.
          My boss waiting.: >-
            Falta «está»: **is**.
      - type: voice_identify
        speaker: kate
        says: It's very late.
        why: Es Kate. Dijo «Es muy tarde».

  - id: helping
    speaker: daniel
    mood: concerned
    en: Some posters. I'm helping a friend.
    es: Unos carteles. Estoy ayudando a una amiga.
    grammar: >-
      En «ayudar a alguien», la «a» no se traduce. La **a** de **a friend** es otra cosa: significa
      «un» o «una». Compara: *I'm helping Ana*.
    pattern:
      - "I'm | **helping** | a friend."
    pronunciation: >-
      Empieza **helping** con un soplo suave, sin raspar la garganta. En **friend** la *i* no suena:
      «frend».
    chunks: [a friend, I'm helping a friend, Some posters]
    words:
      - Some: unos, unas
      - posters: carteles
      - I'm: estoy
      - helping: ayudando
      - a: un, una
      - friend: amigo, amiga
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Estamos ayudando a Grace»?
        answer: We're helping Grace.
        wrong:
          We're helping to Grace.: La «a» delante de una persona no se traduce.
          We're helping a Grace.: >-
            En inglés, **a** significa «un» o «una». Aquí sobra.
      - type: translation
        prompt: Estoy imprimiendo carteles.
        answer: I'm printing posters.
        also:
          - I'm printing some posters.
          - I'm printing out posters.
          - I'm printing out some posters.
          - I'm printing signs.
          - I'm printing some signs.
          - I'm printing flyers.
          - I'm printing some flyers.
        why: >-
          Hacen falta las dos piezas: **I'm** y **printing**.

  - id: how-many
    speaker: kate
    mood: suspicious
    en: How many are you printing? Thirteen? Thirty?
    es: ¿Cuántos estás imprimiendo? ¿Trece? ¿Treinta?
    grammar: >-
      **How many** es «cuántos» o «cuántas», para lo que se cuenta de uno en uno, como los carteles.
      Para el dinero o el tiempo se usa *how much*.
    pattern:
      - "**How many** | are | you | printing?"
    pronunciation: >-
      En **thirteen**, la fuerza va al final y se oye la *n*: «tíin». En **thirty** va al principio,
      y la *t* del medio suena como la «r» de «cara».
    chunks: ["Thirteen? Thirty", How many are you printing]
    words:
      - How: cuán, qué tan
      - many: muchos («cuántos» al preguntar)
      - are: estás
      - you: tú, usted
      - printing: imprimiendo
      - Thirteen: { gloss: trece, arpabet: TH ER2 T IY1 N }
      - Thirty: { gloss: treinta, arpabet: TH ER1 T IY0 }
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para preguntar «¿Cuántas sillas hay?»: *How ___ chairs are there?*
        answer: many
        wrong:
          much: >-
            **Much** es para lo que no se cuenta de uno en uno. Las sillas sí se cuentan.
          more: >-
            **More** es «más». «Cuántas» es **how many**.
      - type: translation
        prompt: ¿Cuántos carteles necesitas?
        answer: How many posters do you need?
        also:
          - How many signs do you need?
          - How many flyers do you need?
        why: >-
          La cosa va justo después de **how many**. Luego sigue la pregunta: **do you need**.

  - id: two-hundred
    speaker: daniel
    mood: tired
    en: Two hundred. But I'm paying for the paper!
    es: Doscientos. ¡Pero el papel lo estoy pagando yo!
    grammar: >-
      «Doscientos» lleva «s», pero **hundred** no: **two hundred**, *five hundred*. Y la cosa que
      compras va con **for**: **paying for the paper**.
    pattern:
      - "I'm | paying | **for** | the paper."
    pronunciation: >-
      **Paying** y **paper** empiezan igual: «pei». En **hundred**, sopla la *h* y di una «a» corta,
      no una «u»: «ján-dred».
    chunks: [for the paper, I'm paying for the paper, Two hundred]
    words:
      - Two: dos
      - hundred: cien, cientos
      - But: pero
      - I'm: estoy
      - paying: pagando
      - for: por
      - the: el, la, los, las
      - paper: papel
    exercises:
      - type: comprehension
        prompt: ¿Cuántos carteles está imprimiendo Daniel?
        answer: "200"
        wrong:
          "13": >-
            **Thirteen** fue el primer cálculo de Kate. Él responde **two hundred**.
          "30": >-
            **Thirty** fue el segundo cálculo de Kate. Él responde **two hundred**.
          "102": >-
            El **two** va delante y multiplica: dos veces cien.
      - type: grammar
        prompt: ¿Cómo dices «cuatrocientos libros»?
        answer: four hundred books
        wrong:
          four hundreds books: >-
            Después de un número, **hundred** no lleva *-s*.
          four hundred book: >-
            Los libros sí van en plural: **books**.

  - id: address
    speaker: kate
    mood: concerned
    caption: Kate toma un cartel, lee la dirección y se queda muy quieta.
    en: Thirteen Lake Street. Why does this cafe need help?
    stress: [Lake]
    es: Calle Lake, número trece. ¿Por qué necesita ayuda este café?
    grammar: >-
      En una dirección, el número va primero. **Need** no suele llevar *-ing*, aunque hables de
      ahora mismo; tampoco *want* ni *know*.
    pattern:
      - "**Thirteen** | Lake | Street"
    pronunciation: >-
      Empieza **thirteen** con la lengua entre los dientes, soplando. Alarga la «i» del final y
      cierra con la *n*, o te mandarán al número 30.
    chunks: [need help, Why does this cafe need help, Thirteen Lake Street]
    words:
      - Thirteen: { gloss: trece, arpabet: TH ER2 T IY1 N }
      - Lake: { gloss: nombre de una calle (significa lago), name: true }
      - Street: calle
      - Why: por qué
      - does: (marca la pregunta sobre él, ella o eso)
      - this: este, esta, esto
      - cafe: café (el lugar)
      - need: necesitar
      - help: ayuda
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Qué número es *thirteen*?
        answer: "13"
        wrong:
          "30": >-
            Ese es **thirty**, sin *n* al final.
          "33": >-
            Ese empieza con **thirty**. Los que terminan en **-teen** van del 13 al 19.
      - type: grammar
        prompt: ¿Cómo dices «Ella necesita papel»?
        answer: She needs paper.
        wrong:
          She need paper.: >-
            Con **she**, el verbo lleva *-s*: **needs**.
          She is need paper.: >-
            **Need** no lleva **is** delante: basta con **needs**.

  - id: crying
    speaker: daniel
    mood: concerned
    en: Because it's closing. Kate, are you crying?
    es: Porque va a cerrar. Kate, ¿estás llorando?
    grammar: >-
      La forma con **-ing** también anuncia algo ya decidido: **it's closing** es «va a cerrar».
      Para preguntar, pon **are** primero, sin *do*.
    pattern:
      - "You | **are** | crying."
      - "**Are** | you | crying?"
    pronunciation: >-
      Haz zumbar la *s* de **closing**, como una abeja. **Crying** tiene dos sílabas, «krái-ing», y
      ahí sube el tono.
    chunks: [are you crying, Because it's closing]
    words:
      - Because: porque
      - it's: está
      - closing: cerrando
      - Kate: { gloss: nombre de persona, name: true }
      - are: estás
      - you: tú, usted
      - crying: llorando
    exercises:
      - type: comprehension
        prompt: ¿Qué nota Daniel en Kate?
        answer: Que tiene lágrimas.
        wrong:
          Que está gritando.: >-
            Nadie grita. Aquí **crying** es «llorando».
          Que quiere cerrar la oficina.: >-
            Lo que va a cerrar es el café. A ella le pregunta **are you crying?**
      - type: translation
        prompt: ¿Estás trabajando?
        answer: Are you working?
        also:
          - Are you at work?
          - Are you working now?
          - Are you working right now?
        why: >-
          **Are** va primero, y el verbo lleva **-ing**.

  - id: not-crying
    speaker: kate
    mood: tired
    caption: Kate se seca los ojos.
    en: I'm not crying, I'm tired. Who's the artist?
    es: No estoy llorando, estoy cansada. ¿Quién es el artista?
    grammar: >-
      Para negar lo que pasa ahora, pon **not** después de **I'm**; no uses *don't*. **Tired** no
      cambia: vale por «cansado», «cansada» y sus plurales.
    pattern:
      - "I'm | **not** | crying."
    pronunciation: >-
      No digas «ti-red». **Tired** suena «táierd», con la *r* y la *d* juntas. **Artist** lleva la
      fuerza al principio, no como «artista».
    chunks: [Who's the artist, I'm tired, I'm not crying]
    words:
      - I'm: estoy
      - not: no (para negar una frase)
      - crying: llorando
      - I'm: estoy
      - tired: cansado, cansada
      - Who's: quién es
      - the: el, la, los, las
      - artist: artista
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No estoy leyendo»?
        answer: I'm not reading.
        wrong:
          I don't reading.: >-
            Con **-ing** se niega con **I'm not**, no con **don't**.
          I'm no reading.: >-
            Después de **I'm**, «no» se dice **not**.
      - type: voice_identify
        speaker: daniel
        says: I'm very tired.
        why: Es Daniel. Dijo «Estoy muy cansado».

  - id: hiding
    speaker: daniel
    mood: tired
    en: My neighbor, Ana. She's hiding under your desk.
    es: Mi vecina, Ana. Está escondida debajo de tu escritorio.
    grammar: >-
      El español dice «está escondida»; el inglés lo ve como algo que ella está haciendo: **she's
      hiding**. **Under** ya incluye el «de» de «debajo de».
    pattern:
      - "She's | **hiding** | under your desk."
    pronunciation: >-
      La primera *i* de **hiding** suena «ai», como en *hi*. Termina **desk** con *s* y *k* juntas,
      sin vocal detrás.
    chunks: [under your desk, She's hiding under your desk, "My neighbor, Ana"]
    words:
      - My: mi, mis
      - neighbor: vecino, vecina
      - Ana: { gloss: nombre de persona, name: true }
      - She's: ella es, ella está
      - hiding: escondiéndose
      - under: debajo de
      - your: tu, tus
      - desk: escritorio
    exercises:
      - type: comprehension
        prompt: ¿Dónde estuvo Ana todo este tiempo?
        answer: Debajo del escritorio de Kate.
        wrong:
          Debajo del escritorio de Daniel.: >-
            Daniel le habla a Kate y dice **your desk**: el de ella.
          Detrás del escritorio de Kate.: >-
            «Detrás» es **behind**. Daniel dice **under**.
      - type: dictation
        answer: She's hiding under your desk.
        why: >-
          *Hide* pierde su *e* al añadir **-ing**: **hiding**.

  - id: come-out
    speaker: kate
    mood: calm
    caption: Kate mira su reloj.
    en: Come out, Ana. You have five minutes.
    es: Sal de ahí, Ana. Tienes cinco minutos.
    grammar: >-
      Una palabra pequeña puede cambiar un verbo, como en *get up*. **Come** es «ven» y **out** es
      «afuera»: juntas piden que alguien salga hacia donde estás tú.
    pattern:
      - "Come | **out.**"
    pronunciation: >-
      Une **come out**, con la fuerza al final: «ka-máut». En **minutes** no suena la «u»:
      «mí-nits».
    chunks: [five minutes, You have five minutes, "Come out, Ana"]
    words:
      - Come: venir
      - out: afuera
      - Ana: { gloss: nombre de persona, name: true }
      - You: tú, usted
      - have: tener
      - five: cinco
      - minutes: minutos
    exercises:
      - type: vocabulary
        prompt: >-
          Un niño se esconde en la cocina. Completa para pedirle que salga: *Come ___!*
        answer: out
        wrong:
          in: >-
            **Come in** es lo contrario: «entra».
          up: >-
            **Come up** es «sube».
      - type: translation
        prompt: Ella está saliendo.
        answer: She's coming out.
        also:
          - She's going out.
          - She's getting out.
          - She's leaving.
          - She's walking out.
          - She's exiting.
          - She's heading out.
          - She's going outside.
          - She's coming outside.
        why: >-
          La terminación **-ing** se añade al verbo, no a la palabra pequeña: **coming out**.
