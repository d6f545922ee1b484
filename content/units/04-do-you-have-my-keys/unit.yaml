id: have-my-keys
story: mochila
order: 4
level: A1
free: false
coach: marco
setting: other
scene: phone
title_en: Do you have my keys?
title_es: ¿Tienes mis llaves?
premise: La primera llamada de Ana en inglés, casi a medianoche.
recap: >-
  Ana llegó a su puerta con la mochila de Ben. Su vecino Daniel le dio una llave de repuesto y le
  puso una regla: con él, solo inglés. En la mochila había un cuaderno, y en el cuaderno, un número
  de teléfono.
teaser: Mañana a las nueve, en el café de la esquina. Invita Ben. ¿Qué podría salir mal?
can_do: Ya puedes hacer una llamada, preguntar si alguien tiene algo y acordar una hora.
teaches:
  language: Have; questions with do; don't; times; imperatives
  sounds: s/z; b/v
facts:
  ana: Es curiosa y no sabe disimular. Leyó un cuaderno ajeno y lo confesó en menos de un minuto.
  ben: Escribe canciones en un cuaderno que no le muestra a nadie. Si le preguntas, lo niega.
lines:
  - id: hello
    speaker: ana
    mood: calm
    caption: Casi a medianoche, Ana se anima a marcar.
    en: Hello, Ben? This is Ana, from class.
    es: Hola, ¿Ben? Habla Ana, de la clase.
    grammar: >-
      Por teléfono, lo normal no es presentarse con *I'm*, sino con **this is** y tu nombre. Es como
      «habla Ana». **Hello** sirve para saludar y también para contestar una llamada.
    pattern:
      - "**This is** | Ana."
    pronunciation: >-
      **Hello** empieza con un soplo y lleva la fuerza al final: «jelóu», con una jota muy suave. En
      **this is**, la primera «s» silba y la segunda zumba.
    chunks: [from class, "This is Ana, from class"]
    words:
      - Hello: hola
      - Ben: { gloss: nombre de persona, name: true }
      - This: este, esta, esto
      - is: es
      - Ana: { gloss: nombre de persona, name: true }
      - from: de (origen)
      - class: clase
    exercises:
      - type: grammar
        prompt: Ana llama a su vecino. ¿Cómo le dice «Habla Ana»?
        answer: This is Ana.
        wrong:
          Is Ana.: >-
            Falta **this**. Una afirmación no puede empezar con **is**.
          That is Ana.: >-
            Con **that** señalas a otra persona: «esa es Ana». Por teléfono, **this is**.
      - type: voice_identify
        speaker: ben
        says: Hello? Are you okay?
        why: Es Ben. Su voz es más grave que la de Ana.

  - id: late
    speaker: ben
    mood: tired
    en: Ana? It's very late. Are you okay?
    es: ¿Ana? Es muy tarde. ¿Estás bien?
    grammar: >-
      En «es muy tarde» no hay nada delante de «es». En inglés ese lugar no puede quedar vacío: se
      llena con **it**, aunque no se refiera a ninguna cosa.
    pattern:
      - "**It's** | very | late."
    pronunciation: >-
      Para la «v» de **very**, apoya los dientes de arriba en el labio de abajo y hazlo vibrar. Si
      juntas los labios, dices *berry*, una fruta pequeña.
    chunks: [Are you okay, It's very late]
    words:
      - Ana: { gloss: nombre de persona, name: true }
      - It's: es
      - very: muy
      - late: tarde
      - Are: estás
      - you: tú, usted
      - okay: bien
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No es tarde»?
        answer: It isn't late.
        wrong:
          Isn't late.: >-
            Falta **it** al principio, aunque en español no haya nada ahí.
          No is late.: >-
            Así se dice en español. En inglés, empieza con **it** y niega con **isn't**.
      - type: dictation
        answer: It's very late.
        why: >-
          **Very** se escribe con «v», y **late** termina en una «e» que no suena.

  - id: have
    speaker: ana
    mood: concerned
    en: I have your bag. Do you have my keys?
    es: Tengo tu mochila. ¿Tú tienes mis llaves?
    grammar: >-
      **Have**, «tener», es un verbo: una palabra como «decir» o «esperar». Al preguntar, *is* y
      *are* saltan al principio, pero casi todos los demás verbos se quedan en su lugar. La pregunta
      la abre **do**, que no se traduce.
    pattern:
      - "You | have | my keys."
      - "**Do** | you | have | my keys?"
    pronunciation: >-
      **Have** empieza con un soplo y termina en «v», con los dientes sobre el labio. La «e» no
      suena. Sube el tono en **keys**.
    chunks: [Do you have my keys, I have your bag]
    words:
      - I: yo
      - have: tener
      - your: tu, tus
      - bag: mochila, bolso
      - Do: (marca la pregunta)
      - you: tú, usted
      - have: tener
      - my: mi, mis
      - keys: llaves
    video:
      title: Tengo, no tengo, ¿tienes?
      steps:
        - caption: >-
            «Tengo» son dos palabras: **I have**.
          tiles: "**I** | **have** | the keys."
        - caption: >-
            Con **you**, el verbo no cambia.
          tiles: "**You** | have | the keys."
        - caption: >-
            Para preguntar, pon **do** delante. Lo demás queda igual.
          tiles: "**Do** | you | have | the keys?"
        - caption: >-
            Para responder que sí, basta con **do**.
          tiles: "Yes, | I | **do.**"
        - caption: >-
            Para responder que no, usa **don't**.
          tiles: "No, | I | **don't.**"
        - caption: >-
            Y para negar la frase entera, pon **don't** antes del verbo.
          tiles: "I | **don't** | have | the keys."
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Tienes mi cuaderno?»?
        answer: Do you have my notebook?
        wrong:
          Are you have my notebook?: >-
            **Are** es «eres» o «estás». Con **have**, la pregunta empieza con **do**.
          Do have my notebook?: >-
            Falta **you** entre **do** y **have**.
      - type: translation
        prompt: Tengo tus libros.
        answer: I have your books.
        also:
          - I've got your books.
        why: >-
          «Tengo» es **I have**: no olvides **I**. **Your** no cambia en plural.

  - id: i-do
    speaker: ben
    mood: cute
    caption: Ben sacude la mochila. Algo tintinea.
    en: No, I don't. Wait. Yes, I do!
    es: No, no las tengo. Espera. ¡Sí, las tengo!
    grammar: >-
      Si te preguntan con *do*, responde con **do**, sin repetir el resto: **yes, I do** o **no, I
      don't**. **Don't** es *do not*.
    pattern:
      - "No, | I | **don't.**"
      - "Yes, | I | **do.**"
    pronunciation: >-
      Se escriben parecido, pero cambian de vocal: **do** suena «duu» y **don't** suena «dount». Pon
      la fuerza en esas dos palabras.
    chunks: ["Yes, I do", "No, I don't"]
    words:
      - "No": "no"
      - I: yo
      - don't: no (delante de un verbo)
      - Wait: esperar
      - "Yes": sí
      - I: yo
      - do: (responde sin repetir el verbo)
    exercises:
      - type: grammar
        prompt: >-
          Te preguntan *Do you have a phone?* ¿Cómo respondes que sí?
        answer: Yes, I do.
        wrong:
          Yes, I am.: >-
            **I am** responde a *are you*. A una pregunta con **do** se responde con **do**.
          Yes, do.: >-
            Falta **I**. Hasta en una respuesta corta hay que decir quién.
      - type: comprehension
        prompt: Al final, ¿tiene Ben las llaves?
        answer: Sí, aunque primero dice que no.
        wrong:
          No, aunque primero dice que sí.: >-
            Es al revés. Lo último que dice es **yes, I do**.
          No lo sabe, y promete buscarlas.: >-
            Las encuentra en ese momento: **yes, I do!**

  - id: money
    speaker: ana
    mood: concerned
    en: You have my money, too. I need it!
    es: También tienes mi dinero. ¡Lo necesito!
    grammar: >-
      En «lo necesito», el «lo» va antes del verbo. En inglés va después: **I need it**. El orden es
      quién, qué hace y qué cosa.
    pattern:
      - "I | need | **it.**"
    pronunciation: >-
      La «o» de **money** suena como una «a» corta: «máni». En **need it** tienes las dos «i»
      seguidas, primero la larga y luego la corta: «níidit».
    chunks: [I need it, "You have my money, too"]
    words:
      - You: tú, usted
      - have: tener
      - my: mi, mis
      - money: dinero
      - too: también
      - I: yo
      - need: necesitar
      - it: lo, la
    exercises:
      - type: grammar
        prompt: Hablas de tu teléfono. ¿Cómo dices «Lo tengo»?
        answer: I have it.
        wrong:
          I it have.: >-
            Ese es el orden del español. En inglés, **it** va después del verbo.
          I have him.: >-
            **Him** es para un hombre. Para una cosa, **it**.
      - type: translation
        prompt: ¿Necesitas dinero?
        answer: Do you need money?
        also:
          - Do you need some money?
          - Do you need any money?
          - Do you need cash?
        why: >-
          **Need** pregunta igual que *have*: con **do you** delante.

  - id: corner
    speaker: ben
    mood: concerned
    en: I'm so sorry! Do you know the corner cafe?
    es: ¡Lo siento mucho! ¿Conoces el café de la esquina?
    grammar: >-
      **Know** vale por «conocer» y por «saber». **The corner cafe** se arma como *phone number*: al
      final va lo que es, un café, y delante, cuál. **So** hace más sentida la disculpa.
    pattern:
      - "the | **corner** | cafe"
    pronunciation: >-
      La «k» de **know** es muda: suena igual que *no*, «nou». **Cafe** lleva la fuerza al final y
      termina en «ei»: «kaféi».
    chunks: [the corner cafe, Do you know the corner cafe, I'm so sorry]
    words:
      - I'm: estoy
      - so: tan, muy
      - sorry: lo siento
      - Do: (marca la pregunta)
      - you: tú, usted
      - know: conocer
      - the: el, la, los, las
      - corner: esquina
      - cafe: café (el lugar)
    exercises:
      - type: translation
        prompt: ¿Conoces a mi vecino?
        answer: Do you know my neighbor?
        also:
          - Do you know my neighbour?
          - Have you met my neighbor?
          - Have you met my neighbour?
        why: >-
          La pregunta empieza con **do you**. La «a» de «conocer a alguien» no se traduce.
      - type: vocabulary
        prompt: Perdiste el libro de una amiga y lo lamentas mucho. ¿Qué le dices?
        answer: I'm so sorry.
        wrong:
          I so sorry.: >-
            Falta *am*: se dice **I'm so sorry**.
          I'm sorry, too.: >-
            Eso es «yo también lo siento». Para decir «mucho», pon **so** antes de **sorry**.

  - id: what-time
    speaker: ana
    mood: calm
    en: Yes, I do. What time are you free tomorrow?
    stress: [free]
    es: Sí, lo conozco. ¿A qué hora estás libre mañana?
    grammar: >-
      «¿A qué hora?» se dice **what time**, sin traducir la «a». El inglés tiene dos palabras para
      «mañana»: **tomorrow** es el día siguiente y *morning*, la parte del día.
    pattern:
      - "**What time** | are you | free | tomorrow?"
    pronunciation: >-
      En **what time**, las dos «t» se funden en una: «uatáim». **Tomorrow** lleva la fuerza en
      medio y su «rr» no vibra: «tumárou».
    chunks: [free tomorrow, What time are you free tomorrow]
    words:
      - "Yes": sí
      - I: yo
      - do: (responde sin repetir el verbo)
      - What: qué
      - time: hora
      - are: estás
      - you: tú, usted
      - free: libre
      - tomorrow: mañana (el día siguiente)
    exercises:
      - type: vocabulary
        prompt: >-
          Hoy es lunes y la clase es el martes. Completa: *The class is ___.*
        answer: tomorrow
        wrong:
          morning: >-
            **Morning** es la mañana, la parte del día. El día siguiente es **tomorrow**.
          the morning: >-
            **The morning** es «la mañana». El día siguiente es **tomorrow**.
      - type: translation
        prompt: ¿A qué hora es la clase?
        answer: What time is the class?
        also:
          - What time is class?
          - At what time is the class?
          - At what time is class?
          - When is the class?
          - When is class?
          - What time is the class at?
          - What time is class at?
          - What time's the class?
          - What time does the class start?
          - What time does class start?
          - When does the class start?
          - When does class start?
          - At what time does the class start?
          - At what time does class start?
          - What time does the class begin?
          - What time does class begin?
        why: >-
          Empieza con **what time** y sigue con **is**.

  - id: nine
    speaker: ben
    mood: smile
    en: At nine o'clock. The coffee is on me.
    stress: [me]
    es: A las nueve. Yo invito el café.
    grammar: >-
      «A las» se dice **at**, sin *the*. **O'clock** se añade solo a las horas sin minutos. Para
      invitar, nombra la cosa y añade **is on me**: «corre por mi cuenta».
    pattern:
      - "**At** | nine | o'clock."
    pronunciation: >-
      **Coffee**, la bebida, lleva la fuerza al principio: «kófi». Así no se confunde con *cafe*, el
      lugar, que suena «kaféi».
    chunks: [The coffee is on me, At nine o'clock]
    words:
      - At: a la, a las (con la hora)
      - nine: nueve
      - o'clock: en punto
      - The: el, la, los, las
      - coffee: café (la bebida)
      - is: está
      - "on": a cuenta de
      - me: me, mí, yo
    exercises:
      - type: grammar
        prompt: >-
          Completa «La clase es a las cuatro»: *The class is ___ four.*
        answer: at
        wrong:
          at the: >-
            El «las» de «a las cuatro» no se traduce. Basta con **at**.
          in: >-
            **In** es «dentro de». Con la hora se usa **at**.
          on the: >-
            Con la hora no va **on** ni **the**. Basta con **at**.
      - type: comprehension
        prompt: ¿Qué propone Ben?
        answer: Verse a las nueve; él paga.
        wrong:
          Verse a las nueve; Ana paga.: >-
            **On me** quiere decir que paga quien habla: Ben.
          Verse a las cinco; él paga.: >-
            «Cinco» es *five*. Ben dice **nine**, nueve.
          Verse a las cinco; Ana paga.: >-
            **Nine** es nueve, y con **on me** Ben dice que paga él.

  - id: see-you
    speaker: ana
    mood: smile
    en: Great. See you tomorrow. Good night!
    es: Genial. Nos vemos mañana. ¡Buenas noches!
    grammar: >-
      **See you** es «nos vemos»; después puedes decir cuándo. **Good night** solo sirve para
      despedirse. Si llegas de noche a un lugar, saluda con *hi* o *hello*.
    pattern:
      - "**See you** | tomorrow."
      - "**See you** | at nine."
    pronunciation: >-
      **Great** no lleva la «i» de *seat*: suena «greit». **Night** rima con *right*: «nait». Cierra
      las dos con la «t».
    chunks: [Good night, See you tomorrow]
    words:
      - Great: genial
      - See: ver
      - you: te, ti
      - tomorrow: mañana (el día siguiente)
      - Good: bueno, buena
      - night: noche
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Cuándo dices **good night**?
        answer: Al irte de una cena.
        wrong:
          Al llegar a una cena.: >-
            «Buenas noches» también es un saludo, pero **good night** solo sirve para despedirse. Al
            llegar, di *hello*.
          Al irte de un desayuno.: >-
            **Night** es «noche». Por la mañana, despídete con *see you*.
      - type: translation
        prompt: Nos vemos a las cinco.
        answer: See you at five.
        also:
          - See you at five o'clock.
          - See you at 5.
          - See you at 5 o'clock.
          - "See you at 5:00."
          - I'll see you at five.
          - I'll see you at five o'clock.
          - I'll see you at 5.
          - I'll see you at 5 o'clock.
          - "I'll see you at 5:00."
          - We'll see you at five.
          - We'll see you at five o'clock.
          - We'll see you at 5.
          - We'll see you at 5 o'clock.
          - "We'll see you at 5:00."
          - Let's meet at five.
          - Let's meet at five o'clock.
          - Let's meet at 5.
          - We'll meet at five.
          - We'll meet at five o'clock.
          - We'll see each other at five.
          - We'll see each other at five o'clock.
          - I'll meet you at five.
          - Meet you at five.
        why: >-
          «Nos vemos» es **see you**, y la hora lleva **at**.

  - id: dont-read
    speaker: ben
    mood: concerned
    en: Wait! Please don't read my notebook.
    es: ¡Espera! Por favor, no leas mi cuaderno.
    grammar: >-
      Para pedir que alguien no haga algo, pon **don't** delante del verbo. En español «lee» cambia
      a «no leas»; en inglés, **read** se queda igual.
    pattern:
      - "Read | my notebook."
      - "**Don't** | read | my notebook."
    pronunciation: >-
      **Please** y **read** llevan la «i» larga. Termina **please** con un zumbido suave, como de
      abeja: si te tocas la garganta, debe vibrar.
    chunks: [my notebook, don't read my notebook]
    words:
      - Wait: esperar
      - Please: por favor
      - don't: no (delante de un verbo)
      - read: leer
      - my: mi, mis
      - notebook: cuaderno
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No llames mañana»?
        answer: Don't call tomorrow.
        wrong:
          No call tomorrow.: >-
            Para pedir que alguien no haga algo, empieza con **don't**.
          Not call tomorrow.: >-
            **Not** solo no basta. Necesita *do*: **don't**.
      - type: dictation
        answer: Don't read my notebook.
        why: >-
          **Don't** lleva apóstrofo, y la «i» larga de **read** se escribe «ea».

  - id: songs
    speaker: ana
    mood: cute
    caption: El cuaderno está abierto en la última página.
    en: Too late. I really love your songs.
    stress: [love]
    es: Demasiado tarde. De verdad me encantan tus canciones.
    grammar: >-
      «Me encantan» se dice empezando por quien lo siente: **I love**. Sirve para personas y para
      cosas. Delante de **late**, **too** no es «también», sino «demasiado».
    pattern:
      - "**I** | really | **love** | your songs."
    pronunciation: >-
      **Love** es una sola sílaba: «lav», con los dientes sobre el labio al final. En **songs**, la
      «g» no se marca: haz la «n» de «tengo» y pasa a un zumbido.
    chunks: [your songs, I really love your songs]
    words:
      - Too: demasiado
      - late: tarde
      - I: yo
      - really: de verdad
      - love: amar, encantar
      - your: tu, tus
      - songs: canciones
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Me encanta tu cocina»?
        answer: I love your kitchen.
        wrong:
          Me love your kitchen.: >-
            Ese «me» viene del español. En inglés empiezas con **I**.
          Your kitchen love me.: >-
            Así parece que la cocina te quiere a ti. Primero va quien lo siente: **I love**.
      - type: comprehension
        prompt: >-
          ¿Por qué dice Ana *too late*?
        answer: Porque ya leyó el cuaderno.
        wrong:
          Porque quiere irse a dormir.: >-
            No habla de la hora. Dice *I love your songs*: ya vio lo que hay en el cuaderno.
          Porque prefiere verlo antes de las nueve.: >-
            La hora ya la aceptó. Lo que llega tarde es el ruego de Ben: ella ya leyó sus canciones.

  - id: what-songs
    speaker: ben
    mood: suspicious
    caption: A Ben se le cae algo. Suena como una guitarra.
    en: What songs? I don't write songs. Bye!
    stress: [what, write]
    es: ¿Qué canciones? Yo no escribo canciones. ¡Adiós!
    grammar: >-
      Para decir que no haces algo, pon **don't** entre **I** y el verbo. No te olvides de **I**:
      sin él, *don't write* es una orden, «no escribas».
    pattern:
      - "I | **don't** | write | songs."
    pronunciation: >-
      La «w» de **write** es muda: suena igual que *right*, «rait». En **bye** sí se juntan los
      labios, al contrario que en *very*: «bai».
    chunks: [write songs, I don't write songs]
    words:
      - What: qué
      - songs: canciones
      - I: yo
      - don't: no (delante de un verbo)
      - write: escribir
      - songs: canciones
      - Bye: adiós
    exercises:
      - type: translation
        prompt: No tengo tu número.
        answer: I don't have your number.
        also:
          - I don't have your phone number.
          - I do not have your number.
          - I do not have your phone number.
          - I haven't got your number.
          - I haven't got your phone number.
          - I don't have your telephone number.
          - I don't have your cell number.
        why: >-
          Primero **I**, luego **don't** y después el verbo.
      - type: grammar
        prompt: ¿Cómo dices «No leo libros»?
        answer: I don't read books.
        wrong:
          I no read books.: >-
            Delante de un verbo como **read**, «no» se dice **don't**.
          Don't read books.: >-
            Sin **I** es una orden: «no leas libros».
          I'm not read books.: >-
            **I'm not** es «no soy» o «no estoy». Con **read** va **don't**.
