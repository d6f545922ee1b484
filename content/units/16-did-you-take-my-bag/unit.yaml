id: take-my-bag
story: puebla
order: 16
level: A2
free: false
coach: marco
setting: other
scene: puebla
title_en: Did you take my bag?
title_es: ¿Tomaste mi mochila?
premise: Una tarde en Puebla. Dos mochilas verdes, otra vez.
recap: >-
  Lo de Daniel eran nervios: dio su charla, pidió que le repitieran dos preguntas y lo aplaudieron.
  Ben subió al avión en el último segundo, y no quiso decir por qué llegó tarde.
teaser: >-
  Ana quita la mochila de la banca. El asiento está libre. Aquí termina su historia, y la próxima
  conversación en inglés es la tuya.
can_do: Ya puedes preguntar qué pasó, contarlo y hacer una promesa.
teaches:
  language: Did, didn't; irregular past forms; will
  sounds: Rising and falling questions
facts:
  ana: Ahora tiene dos hogares, Puebla y Riverton. A veces pide que le repitan algo solo por gusto.
  ben: Su mejor canción habla de dos mochilas verdes. Es la primera que le pidió a alguien que leyera.
relations:
  ana: { ben: Más que amigo }
  ben: { ana: Más que amiga }
lines:
  - id: did-you-take
    speaker: ana
    mood: suspicious
    caption: En una banca de la plaza, Ana abre su mochila. Ben espera de pie.
    en: Ben, this isn't mine. Did you take my bag?
    es: Ben, esta no es mía. ¿Tomaste mi mochila?
    grammar: >-
      **Did** es el pasado de *do* y abre las preguntas sobre lo que ya pasó. El otro verbo no
      cambia: **take**. **Mine** es «mío» o «mía», sin nada detrás.
    pattern:
      - "**Did** | you | take | my bag?"
    pronunciation: >-
      Esta pregunta se responde con sí o no, así que el tono sube en **bag**. Di **did you** de
      corrido, como una sola palabra.
    chunks: [take my bag, Did you take my bag, this isn't mine]
    words:
      - Ben: { gloss: nombre de persona, name: true }
      - this: este, esta, esto
      - isn't: no es
      - mine: mío, mía
      - Did: (marca la pregunta en pasado)
      - you: tú, usted
      - take: tomar, llevarse
      - my: mi, mis
      - bag: mochila, bolso
    video:
      title: Preguntas con «did»
      steps:
        - caption: Al contar lo que pasó, el verbo lleva el pasado.
          tiles: "You | **walked** | home."
        - caption: >-
            Al preguntar, **did** se lleva el pasado y el verbo pierde **-ed**.
          tiles: "**Did** | you | walk | home?"
        - caption: >-
            **Did** es igual para todas las personas.
          tiles: "Did | **she** | walk | home?"
        - caption: >-
            Para negar, usa **didn't**. El verbo también va sin *-ed*.
          tiles: "She | **didn't** | walk | home."
        - caption: Funciona igual con otros verbos.
          tiles: "Did | you | **take** | my bag?"
        - caption: >-
            Y para responder, basta con **did**.
          tiles: "Yes, | I | **did.**"
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Trabajaste el lunes?»?
        answer: Did you work on Monday?
        wrong:
          Did you worked on Monday?: >-
            El pasado ya está en **did**: **work** va sin **-ed**.
          Do you work on Monday?: >-
            Con **do** preguntas por el presente: «¿trabajas?».
      - type: vocabulary
        prompt: >-
          Completa para decir «Este libro es mío»: *This book is ___*.
        answer: mine
        wrong:
          my: >-
            **My** necesita una palabra detrás: *my book*.
          of me: >-
            «Mío» tiene su propia palabra: **mine**.

  - id: not-a-mistake
    speaker: ben
    mood: cute
    en: Yes, I did. But this time it wasn't a mistake.
    stress: [did, this]
    es: Sí, la tomé. Pero esta vez no fue un error.
    grammar: >-
      A una pregunta con *did* se responde **Yes, I did** o *No, I didn't*. *Was* se niega solo:
      **wasn't**. Y aquí **time** es «vez».
    pattern:
      - "Yes, | I | **did.**"
    pronunciation: >-
      Baja el tono en **did**, con seguridad. Luego marca **this**, porque esta vez es distinta.
      **Mistake** lleva la fuerza al final: «mis-téik».
    chunks: [it wasn't a mistake, But this time, "Yes, I did"]
    words:
      - "Yes": sí
      - I: yo
      - did: (responde en pasado sin repetir el verbo)
      - But: pero
      - this: este, esta, esto
      - time: vez
      - it: eso (la cosa de la que se habla)
      - wasn't: no fue, no era
      - a: un, una
      - mistake: error
    exercises:
      - type: grammar
        prompt: >-
          Te preguntan *Did you see the concert?* ¿Cómo respondes que sí?
        answer: Yes, I did.
        wrong:
          Yes, I do.: >-
            La pregunta es en pasado, con **did**, y la respuesta también.
          Yes, I was.: >-
            Responde con la misma palabra que abre la pregunta: **did**.
      - type: comprehension
        prompt: ¿Por qué tiene Ben la mochila de Ana?
        answer: La tomó a propósito.
        wrong:
          Se confundió otra vez.: >-
            Esta vez no: **it wasn't a mistake**.
          No tuvo tiempo de revisarla.: >-
            **This time** es «esta vez»: no habla de falta de tiempo.

  - id: card
    speaker: ana
    mood: smile
    en: There's a card inside. Who wrote it?
    es: Hay una tarjeta adentro. ¿Quién la escribió?
    grammar: >-
      Algunos verbos no usan *-ed* y tienen su propio pasado: *write*, **wrote**. Cuando **who**
      pregunta quién hizo algo, no hace falta *did*.
    pattern:
      - "Who | **wrote** | it?"
    pronunciation: >-
      Las preguntas con **who**, *what* o *where* suelen bajar al final. Sube en **wrote**, con la
      *w* muda, y deja caer el tono en **it**.
    chunks: [Who wrote it, a card inside, There's a card inside]
    words:
      - There's: hay (una cosa)
      - a: un, una
      - card: tarjeta
      - inside: adentro
      - Who: quién
      - wrote: escribí, escribió
      - it: lo, la
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Sam escribió la letra»?
        answer: Sam wrote the words.
        wrong:
          Sam did wrote the words.: >-
            **Wrote** ya es pasado: sobra **did**.
          Sam writes the words.: >-
            Eso es «escribe». El pasado es **wrote**.
      - type: dictation
        answer: Who wrote it?
        why: >-
          **Who** y **wrote** empiezan con una *w* que no suena.

  - id: why-late
    speaker: ben
    mood: smile
    en: Grace and Sam gave it to me. That's why I was late.
    stress: [gave]
    es: Grace y Sam me la dieron. Por eso llegué tarde.
    grammar: >-
      **Gave** es el pasado de *give*, «dar». El orden es al revés que en «me la dieron»: verbo,
      cosa y persona. **That's why** es «por eso».
    pattern:
      - "They | **gave** | it | to me."
    pronunciation: >-
      Une **gave it**, con los dientes en el labio: «guéi-vit». **Grace**, **gave** y **late**
      llevan el mismo «ei», y su *e* final no suena.
    chunks: [That's why I was late, gave it to me, Grace and Sam]
    words:
      - Grace: { gloss: nombre de persona, name: true }
      - and: "y"
      - Sam: { gloss: nombre de persona, name: true }
      - gave: di, dio, dieron
      - it: lo, la
      - to: a, hasta
      - me: me, mí, yo
      - That's: ese es, esa es, eso es
      - why: por qué
      - I: yo
      - was: fue, era, estuvo, estaba
      - late: tarde
    exercises:
      - type: comprehension
        prompt: ¿Por qué casi pierde Ben el avión?
        answer: Estaba recibiendo la tarjeta.
        wrong:
          Estaba escribiendo la tarjeta.: >-
            No la escribió él: **Grace and Sam gave it to me**.
          Estaba buscando su mochila.: >-
            Esta vez no perdió nada. Grace y Sam le dieron la tarjeta: **that's why**.
      - type: grammar
        prompt: ¿Cómo dices «Ella me lo dio»?
        answer: She gave it to me.
        wrong:
          She me it gave.: En inglés el verbo va primero, y después la cosa y la persona.
          She gives it to me.: >-
            Eso es «me lo da». El pasado es **gave**.

  - id: dear-ana
    speaker: ana
    mood: cute
    caption: Ana lee la tarjeta en voz alta.
    en: Dear Ana, every table is full. Today Sam drank his first coffee!
    es: >-
      Querida Ana: todas las mesas están llenas. ¡Hoy Sam se tomó su primer café!
    grammar: >-
      **Drank** es el pasado de *drink*: solo cambia una vocal. **Every** habla de todas, pero de
      una en una, así que va en singular: **every table is**.
    pattern:
      - "Sam | drinks | coffee."
      - "Sam | **drank** | coffee."
    pronunciation: >-
      Abre bien la boca en **drank**, entre «a» y «e». Esa vocal es lo único que separa el pasado
      del presente, *drink*.
    chunks: [Sam drank his first coffee, every table is full, Dear Ana]
    words:
      - Dear: querido, querida
      - Ana: { gloss: nombre de persona, name: true }
      - every: cada
      - table: mesa
      - is: está
      - full: lleno, llena
      - Today: hoy
      - Sam: { gloss: nombre de persona, name: true }
      - drank: bebí, bebió
      - his: su, sus (de él)
      - first: primer, primero, primera
      - coffee: café (la bebida)
    exercises:
      - type: comprehension
        prompt: ¿Qué noticias trae la tarjeta?
        answer: Hay clientes, y Sam probó el café.
        wrong:
          Hay clientes, y Sam por fin tomó té.: >-
            Sam odia el té. La tarjeta dice **his first coffee**.
          Hay mesas nuevas, y Sam sirve café.: >-
            Las mesas están llenas, **full**, y **drank** es «se tomó».
      - type: translation
        prompt: Ella bebió mi té.
        answer: She drank my tea.
        also:
          - She drank up my tea.
        why: >-
          El pasado de **drink** es **drank**, igual para todas las personas.

  - id: will-you
    speaker: ben
    mood: concerned
    en: They miss you already. Will you come back, or stay here?
    es: Ya te extrañan. ¿Volverás o te quedarás aquí?
    grammar: >-
      **Will** pone en futuro el verbo que sigue, y al preguntar va primero, como *can*. Ya viste
      **miss** como «perderse» algo; aquí es «extrañar».
    pattern:
      - "**Will** | you | come back?"
    pronunciation: >-
      En una pregunta con dos opciones, el tono sube en la primera y baja en la segunda: arriba en
      **back**, abajo en **here**.
    chunks: [or stay here, Will you come back, They miss you already]
    words:
      - They: ellos, ellas
      - miss: extrañar
      - you: te, ti
      - already: ya
      - Will: (marca el futuro)
      - you: tú, usted
      - come: venir
      - back: de vuelta
      - or: o
      - stay: quedarse
      - here: aquí
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Me ayudarás?»?
        answer: Will you help me?
        wrong:
          Will you to help me?: >-
            Después de **will**, el verbo va sin **to**.
          Do you will help me?: >-
            **Will** pregunta solo, sin **do**.
          Did you help me?: >-
            **Did** mira al pasado: «¿me ayudaste?».
      - type: translation
        prompt: Extraño a mi familia.
        answer: I miss my family.
        also:
          - I'm missing my family.
        why: >-
          «Extrañar» es **miss**, y la «a» no se traduce.

  - id: two-homes
    speaker: ana
    mood: smile
    caption: Al guardar la tarjeta, Ana toca algo más.
    en: I'll come back. I have two homes now. Is this your notebook?
    es: Volveré. Ahora tengo dos hogares. ¿Este es tu cuaderno?
    grammar: >-
      **I'll** es *I will*. Sirve para prometer, o para algo que decides al hablar. Si dices solo *I
      come back*, la frase queda en presente.
    pattern:
      - "I | **will** | come back."
      - "**I'll** | come back."
    pronunciation: >-
      **I'll** suena «ail»: sube la lengua para que se oiga la *l*. El tono baja en **back** y en
      **now**, y solo sube en **notebook**.
    chunks: [Is this your notebook, I have two homes now, I'll come back]
    words:
      - I'll: yo (con el verbo en futuro)
      - come: venir
      - back: de vuelta
      - I: yo
      - have: tener
      - two: dos
      - homes: hogares
      - now: ahora
      - Is: es
      - this: este, esta, esto
      - your: tu, tus
      - notebook: cuaderno
    exercises:
      - type: comprehension
        prompt: ¿Qué decide Ana?
        answer: Volver a Riverton.
        wrong:
          Quedarse en Puebla.: >-
            Dice **I'll come back**: «volveré».
          Comprar dos casas.: >-
            **Two homes** son los dos lugares donde se siente en casa.
      - type: voice_identify
        speaker: ben
        says: I'll miss this summer.
        why: Es Ben. Dijo «Voy a extrañar este verano».

  - id: last-page
    speaker: ben
    mood: cute
    en: Yes, and I didn't lose it. Please read the last page.
    es: Sí, y no lo perdí. Por favor, lee la última página.
    grammar: >-
      Para negar en pasado, usa **didn't** y el verbo sin cambios: **didn't lose**. **Lose** es
      perder una cosa; perderse un concierto es *miss*.
    pattern:
      - "I | **didn't** | lose | it."
    pronunciation: >-
      **Lose** lleva una «u» larga y termina en zumbido. **Page** es una sola sílaba: «pei» y, al
      final, el sonido con que termina *orange*.
    chunks: [the last page, Please read the last page, I didn't lose it]
    words:
      - "Yes": sí
      - and: "y"
      - I: yo
      - didn't: no (en pasado)
      - lose: perder
      - it: lo, la
      - Please: por favor
      - read: leer
      - the: el, la, los, las
      - last: último, última
      - page: página
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ella no escribió la carta»?
        answer: She didn't write the letter.
        wrong:
          She didn't wrote the letter.: >-
            El pasado ya está en **didn't**: el verbo vuelve a ser **write**.
          She no wrote the letter.: >-
            Para negar en pasado hace falta **didn't**.
      - type: dictation
        answer: I didn't lose it.
        why: >-
          **Didn't** lleva apóstrofo, y **lose** se escribe con una sola *o*, aunque suene «u».

  - id: green-bags
    speaker: ana
    mood: smile
    en: A song about two green bags! Where did you find the words?
    es: ¡Una canción sobre dos mochilas verdes! ¿Dónde encontraste la letra?
    grammar: >-
      **Where**, *what* o *when* van delante de **did**, y lo demás queda igual. Ana lo pregunta
      porque la letra anterior apareció debajo de un té.
    pattern:
      - "**Where** | did | you | find | the words?"
    pronunciation: >-
      Esta pregunta empieza con **where**, así que el tono baja en **words**. **Find** se dice con
      «ai»: «faind».
    chunks: [find the words, Where did you find the words, A song about two green bags]
    words:
      - A: un, una
      - song: canción
      - about: sobre, acerca de
      - two: dos
      - green: verde
      - bags: mochilas, bolsos
      - Where: dónde
      - did: (marca la pregunta en pasado)
      - you: tú, usted
      - find: encontrar
      - the: el, la, los, las
      - words: palabras, letra
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Qué dijiste?»?
        answer: What did you say?
        wrong:
          What you did say?: >-
            En la pregunta, **did** va antes de **you**.
          What did say you?: >-
            **You** va entre **did** y el verbo.
      - type: translation
        prompt: ¿Dónde encontraste mis llaves?
        answer: Where did you find my keys?
        also:
          - Where'd you find my keys?
        why: >-
          Primero **where**, luego **did you** y el verbo sin cambios: **find**.

  - id: found-you
    speaker: ben
    mood: calm
    en: They're my words. I lost my bag, and I found you.
    stress: [you]
    es: La letra es mía. Perdí mi mochila y te encontré a ti.
    grammar: >-
      Dos pasados más que no usan *-ed*: *lose*, **lost**, y *find*, **found**. Aparecen al afirmar;
      con *did* o *didn't* vuelven a ser *lose* y *find*.
    pattern:
      - "I | **lost** | my bag."
      - "I | **found** | you."
    pronunciation: >-
      Termina **lost** en «st», sin vocal detrás. **Found** lleva «au»: «faund». Haz una pausa en la
      coma y dale la fuerza a **you**.
    chunks: [and I found you, I lost my bag, They're my words]
    words:
      - They're: son
      - my: mi, mis
      - words: palabras, letra
      - I: yo
      - lost: perdí, perdió
      - my: mi, mis
      - bag: mochila, bolso
      - and: "y"
      - I: yo
      - found: encontré, encontró
      - you: te, ti
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Perdí mis llaves»: *I ___ my keys*.
        answer: lost
        wrong:
          missed: >-
            **Miss** es perderse un concierto o un autobús. Para las cosas se usa **lost**.
          lose: >-
            **Lose** es presente. Su pasado es **lost**.
      - type: comprehension
        prompt: ¿De quién es la letra esta vez?
        answer: De Ben.
        wrong:
          De Sam.: >-
            Sam escribió la del concierto. Ahora es Ben quien dice **they're my words**.
          De Grace.: >-
            Grace mandó la tarjeta. De la canción, Ben dice **they're my words**.

  - id: understood
    speaker: ana
    mood: cute
    caption: Ana tarda un momento en contestar.
    en: Say it again, please. I understood. I just loved it.
    es: Dilo otra vez, por favor. Sí entendí. Es solo que me encantó.
    grammar: >-
      **Understood** es el pasado de *understand*. «Me encantó» empieza en inglés por quien lo
      siente, y necesita **it**: *I loved it*. **Just** da la única razón: «es solo que».
    pattern:
      - "**I** | loved | it."
    pronunciation: >-
      **Understood** lleva la fuerza al final y rima con *good*. **Loved** es una sola sílaba; pega
      su *d* a **it**: «láv-dit».
    chunks: [I just loved it, I understood, "Say it again, please"]
    words:
      - Say: decir
      - it: lo, la
      - again: otra vez
      - please: por favor
      - I: yo
      - understood: entendí, entendió
      - I: yo
      - just: solo, solamente
      - loved: me encantó, le encantó
      - it: lo, la
    exercises:
      - type: comprehension
        prompt: ¿Por qué pide Ana esta vez que se lo repitan?
        answer: Porque le encantó oírlo.
        wrong:
          Porque no lo entendió.: >-
            Esta vez sí entendió: **I understood**.
          Porque Ben habló muy bajo.: >-
            Lo oyó y lo entendió. Su razón es **I loved it**.
      - type: grammar
        prompt: ¿Cómo dices «Me encantó la canción»?
        answer: I loved the song.
        wrong:
          Me loved the song.: >-
            La frase empieza por quien lo siente: **I**.
          The song loved me.: >-
            Así es la canción la que te quiere a ti. Empieza por **I**.

  - id: seat-free
    speaker: ben
    mood: smile
    caption: Ben señala el lugar de la banca que ocupa la mochila.
    en: I'll say it every day. Is this seat free?
    es: Lo diré todos los días. ¿Está libre este asiento?
    grammar: >-
      Las promesas suelen hacerse con **I'll**, aunque en español a veces uses el presente: «te lo
      digo mañana». La pregunta ya la conoces: fue tu primera frase en inglés.
    pattern:
      - "**I'll** | say it | every day."
    pronunciation: >-
      **Every** tiene dos sílabas: «év-ri». Estira la «i» de **seat** y sube el tono en **free**,
      como el primer día.
    chunks: [Is this seat free, every day, I'll say it every day]
    words:
      - I'll: yo (con el verbo en futuro)
      - say: decir
      - it: lo, la
      - every: cada
      - day: día
      - Is: está
      - this: este, esta, esto
      - seat: asiento
      - free: libre
    exercises:
      - type: translation
        prompt: Te ayudaré.
        answer: I'll help you.
        also:
          - I'm going to help you.
          - I'll help you out.
          - I shall help you.
          - I'm gonna help you.
        why: >-
          Una promesa lleva **I'll**, y **you** va después del verbo.
      - type: dictation
        answer: Is this seat free?
        why: >-
          Con esta pregunta empezó todo. **Seat** lleva *ea* y **free**, *ee*.
