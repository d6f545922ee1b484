id: no-customers
story: cafe
order: 8
level: A1
free: false
coach: marco
setting: cafe
scene: cafe
title_en: There are no customers
title_es: No hay clientes
premise: Sobran sillas, falta tiempo y Ana tiene una idea.
recap: >-
  Sam pide un té cada día y nunca se lo toma. Grace tiene una hija que jamás encuentra tiempo para
  venir. Y al café, cada vez más vacío, llegó una carta del banco.
teaser: >-
  Hacen falta muchos carteles y no hay dinero para imprimirlos. Por suerte, Ana tiene un vecino con
  un plan para todo.
can_do: Ya puedes decir qué hay y qué falta, explicar por qué y proponer un plan.
teaches:
  language: There is, there are; we; why, because; let's; her; something
  sounds: sh/ch; schwa
facts:
  ana: >-
    Lleva pocas semanas en Riverton y ya dice «nosotros» cuando habla del café. No piensa dejar que
    cierre.
  ben: >-
    Nunca ha cantado en público. Confía en su música, pero tacha casi todas las letras que escribe.
lines:
  - id: sad
    speaker: ben
    mood: concerned
    caption: Media mañana. En el café solo se oye el reloj.
    en: Hi, Ana. Why are you so sad?
    es: Hola, Ana. ¿Por qué estás tan triste?
    grammar: >-
      «¿Por qué?» es una sola palabra: **why**. Ponla delante de una pregunta que ya sabes hacer,
      *are you sad?*, y no cambies nada más.
    pattern:
      - "Are | you | sad?"
      - "**Why** | are | you | sad?"
    pronunciation: >-
      **Why** suena igual que la letra *Y*: «uai». **Sad** lleva la vocal abierta de *bag* y una «d»
      firme, con la lengua en la encía, no en los dientes.
    chunks: [so sad, Why are you so sad]
    words:
      - Hi: hola
      - Ana: { gloss: nombre de persona, name: true }
      - Why: por qué
      - are: estás
      - you: tú, usted
      - so: tan, muy
      - sad: triste
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Por qué estás aquí?»?
        answer: Why are you here?
        wrong:
          Why you are here?: >-
            Después de **why** sigue el orden de pregunta: **are you**.
          Why do you are here?: >-
            **Are** no necesita *do*. Basta con ponerlo delante de **you**.
      - type: voice_identify
        speaker: ben
        says: It's very cold in here.
        why: Es Ben. Su voz es más grave que la de Ana.

  - id: chairs
    speaker: ana
    mood: tired
    en: Because there are no customers. There are only chairs.
    es: Porque no hay clientes. Solo hay sillas.
    grammar: >-
      A *why* se responde con **because**, «porque». Para decir que hay varias cosas, usa **there
      are**, nunca *have*. Con **no** delante de la cosa, es «no hay».
    pattern:
      - "**There are** | chairs."
      - "**There are** | no | customers."
    pronunciation: >-
      En **customers**, solo la primera sílaba es fuerte. Las otras vocales se relajan tanto que la
      «o» deja de ser «o»: «kástemers». **Chairs** empieza con la «ch» de «chico».
    chunks: [There are only chairs, there are no customers]
    words:
      - Because: porque
      - there: hay
      - are: (forma «hay» con varias cosas)
      - "no": ningún, nada de
      - customers: clientes
      - There: hay
      - are: (forma «hay» con varias cosas)
      - only: solo, solamente
      - chairs: sillas
    video:
      title: Hay y no hay
      steps:
        - caption: >-
            Si hay una sola cosa, di **there is**.
          tiles: "There | **is** | a | chair."
        - caption: >-
            Al hablar, suele acortarse: **there's**.
          tiles: "**There's** | a | chair."
        - caption: >-
            Si hay varias, di **there are**.
          tiles: "There | **are** | four | chairs."
        - caption: >-
            Si no hay ninguna, pon **no** delante de la cosa.
          tiles: "There | are | **no** | chairs."
        - caption: >-
            Para preguntar, **are** salta al principio.
          tiles: "**Are** | there | any | chairs?"
        - caption: >-
            Con una sola cosa, salta **is**.
          tiles: "**Is** | there | a | chair?"
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Hay seis mesas»?
        answer: There are six tables.
        wrong:
          There is six tables.: >-
            «Hay» no cambia en español, pero en inglés sí: con varias cosas, **there are**.
          They are six tables.: >-
            **They are** es «son». «Hay» es **there are**.
          Have six tables.: >-
            **Have** es «tener». «Hay» es **there are**.
      - type: translation
        prompt: No hay sillas.
        answer: There are no chairs.
        also:
          - There aren't any chairs.
          - There aren't chairs.
          - There are not any chairs.
          - There are not chairs.
          - There are no seats.
          - There aren't any seats.
        why: >-
          Son varias, así que va **there are**. Después, **no** y la cosa.

  - id: one-customer
    speaker: ben
    mood: cute
    en: There's one customer. Me! And sometimes I pay.
    stress: [one, me]
    es: Hay un cliente. ¡Yo! Y a veces pago.
    grammar: >-
      Con una sola cosa o persona, «hay» es **there's**, de *there is*. Cuando «yo» va solo, sin
      verbo, se dice **me**; delante del verbo vuelve a ser **I**.
    pattern:
      - "There are | customers."
      - "**There's** | one customer."
    pronunciation: >-
      **There's** es una sola sílaba, con zumbido al final: «ders». Da fuerza a **one**, con los
      labios redondos y sin «g» delante: «uan».
    chunks: [And sometimes I pay, There's one customer]
    words:
      - There's: hay (una cosa)
      - one: uno, un
      - customer: cliente
      - Me: me, mí, yo
      - And: "y"
      - sometimes: { gloss: a veces, arpabet: S AH1 M T AY2 M Z }
      - I: yo
      - pay: pagar
    exercises:
      - type: translation
        prompt: Hay un problema.
        answer: There's a problem.
        also:
          - There's one problem.
          - There is a problem.
          - There is one problem.
          - There's an issue.
        why: >-
          Es una sola cosa, así que va **there's**.
      - type: vocabulary
        prompt: >-
          Preguntan *Who wants cake?* Levantas la mano. ¿Cómo dices «¡Yo!»?
        answer: Me!
        wrong:
          I!: >-
            **I** necesita un verbo detrás. Cuando «yo» va solo, se dice **me**.
          My!: >-
            **My** es «mi», como en *my cake*. «¡Yo!» es **me**.

  - id: month
    speaker: ana
    mood: concerned
    caption: Ana baja la voz. Grace le contó lo que decía la carta.
    en: We need more. The cafe closes in a month.
    es: Necesitamos más. El café cierra dentro de un mes.
    grammar: >-
      **We** es «nosotros» o «nosotras», y su verbo va sin «s». El café es *it*, y su verbo lleva
      «s», igual que con *he* y *she*: **closes**.
    pattern:
      - "**We** | need | more."
      - "The cafe | **closes.**"
    pronunciation: >-
      *Close* ya acaba en zumbido, así que **closes** gana una sílaba: «klóusis». Termina **month**
      soplando con la lengua entre los dientes.
    chunks: [in a month, The cafe closes in a month, We need more]
    words:
      - We: nosotros, nosotras
      - need: necesitar
      - more: más
      - The: el, la, los, las
      - cafe: café (el lugar)
      - closes: cierra
      - in: en, dentro de
      - a: un, una
      - month: mes
    exercises:
      - type: comprehension
        prompt: ¿Cuál es la mala noticia?
        answer: Al café le queda un mes.
        wrong:
          El café lleva un mes cerrado.: >-
            Todavía está abierto. **In a month** es «dentro de un mes».
          El café cerrará durante un mes.: >-
            **In a month** no dice cuánto dura, sino cuándo pasa: dentro de un mes.
      - type: grammar
        prompt: ¿Cómo dices «El banco cierra a las cinco»?
        answer: The bank closes at five.
        wrong:
          The bank close at five.: >-
            El banco es *it*, así que el verbo lleva «s»: **closes**.
          The bank closes at the five.: >-
            El «las» de la hora no se traduce: **at five**.
      - type: translation
        prompt: Necesitamos más tiempo.
        answer: We need more time.
        also:
          - We need some more time.
        why: >-
          «Necesitamos» son dos palabras: **we need**.

  - id: her-friends
    speaker: ben
    mood: concerned
    en: Poor Grace! We're her friends. What can we do?
    es: ¡Pobre Grace! Somos sus amigos. ¿Qué podemos hacer?
    grammar: >-
      **We're** es *we are*. Delante de una cosa o persona, **her** es «su» o «sus», de ella; de él
      sería *his*. Y aquí **do** sí se traduce: es «hacer», en general.
    pattern:
      - "We're | his | friends."
      - "We're | **her** | friends."
    pronunciation: >-
      En la pregunta solo son fuertes **what** y **do**. Pasa rápido por **can we**, con la boca
      relajada y casi sin vocal en **can**: «uat-kn-ui-dúu».
    chunks: [What can we do, We're her friends]
    words:
      - Poor: { gloss: pobre, arpabet: P UH1 R }
      - Grace: { gloss: nombre de persona, name: true }
      - We're: somos
      - her: su, sus (de ella)
      - friends: amigos, amigas
      - What: qué
      - can: poder
      - we: nosotros, nosotras
      - do: hacer
    exercises:
      - type: grammar
        prompt: Hablas del café de Grace. ¿Cómo dices «Es su café»?
        answer: It's her cafe.
        wrong:
          It's his cafe.: >-
            **His** es «de él». Importa quién es la dueña: **her**.
          It's she cafe.: >-
            **She** es «ella». «Su», de ella, es **her**.
      - type: dictation
        answer: What can we do?
        why: >-
          Entre **what** y **we** hay un **can** muy débil. Casi no se oye, pero se escribe entero.

  - id: idea
    speaker: ana
    mood: smile
    caption: Ana ve el cuaderno que asoma de la mochila de Ben.
    en: I have an idea. Let's have a concert!
    es: Tengo una idea. ¡Hagamos un concierto!
    grammar: >-
      Para proponer un plan, pon **let's** delante del verbo: *let's eat* es «comamos». Para
      organizar un concierto o una fiesta no se usa *make*, sino **have**.
    pattern:
      - "**Let's** | have | a concert!"
    pronunciation: >-
      **Idea** suena «aidía». **A** y **an** no llevan una «a» clara, sino un sonido breve, con la
      boca floja. Es la vocal más común del inglés.
    chunks: [Let's have a concert, I have an idea]
    words:
      - I: yo
      - have: tener
      - an: un, una (ante vocal)
      - idea: idea
      - Let's: vamos a (para proponer)
      - have: hacer (un evento)
      - a: un, una
      - concert: concierto
    exercises:
      - type: grammar
        prompt: ¿Cómo propones «Llamemos a Grace»?
        answer: Let's call Grace.
        wrong:
          Let's to call Grace.: >-
            Después de **let's**, el verbo va sin *to*.
          Let's call to Grace.: La «a» de «llamar a alguien» no se traduce.
      - type: translation
        prompt: Empecemos mañana.
        answer: Let's start tomorrow.
        also:
          - Let's begin tomorrow.
          - Let's get started tomorrow.
          - Let us start tomorrow.
          - Let us begin tomorrow.
          - Tomorrow let's start.
        why: >-
          Para proponer algo, di **let's** y el verbo.

  - id: people
    speaker: ben
    mood: concerned
    en: With my songs? With people? No, I can't.
    es: ¿Con mis canciones? ¿Con gente? No, no puedo.
    grammar: >-
      «La gente» es singular en español, pero **people** es plural, como «personas». No lleva «s», y
      va con *are*: *there are people*.
    pattern:
      - "There | **are** | people."
    pronunciation: >-
      La «o» de **people** no suena, y entre la «p» y la «l» apenas hay vocal: «píipl». Sube el tono
      en las dos preguntas y bájalo en **can't**.
    chunks: ["No, I can't", With people, With my songs]
    words:
      - With: con
      - my: mi, mis
      - songs: canciones
      - With: con
      - people: gente, personas
      - "No": "no"
      - I: yo
      - can't: no poder
    exercises:
      - type: grammar
        prompt: >-
          Completa «La gente está triste»: *The people ___ sad.*
        answer: are
        wrong:
          is: >-
            **People** es plural, como «personas», así que va con **are**.
          has: >-
            **Has** es «tiene». Para decir cómo están varias personas, **are**.
      - type: comprehension
        prompt: ¿Qué le parece a Ben la idea?
        answer: No se atreve a tocar ante el público.
        wrong:
          Acepta, si son sus propias canciones.: >-
            No acepta. Termina con **no, I can't**: no puedo.
          Teme que no vaya nadie a escucharlo.: >-
            Al contrario: lo que le asusta es que haya **people**, gente.

  - id: shy
    speaker: ana
    mood: suspicious
    en: Why not? Are you shy? She needs you!
    es: ¿Por qué no? ¿Eres tímido? ¡Ella te necesita!
    grammar: >-
      «¿Por qué no?» se dice **why not?**, con **not** y no con *no*. El «te» de «te necesita» es el
      mismo **you** de siempre, pero después del verbo.
    pattern:
      - "She | needs | **you!**"
    pronunciation: >-
      En **shy** y **she**, el aire sale seguido, como cuando pides silencio. Si la lengua lo corta
      al empezar, sale la «ch» de *chair*. Alárgalo: «shhhai».
    chunks: [She needs you, Are you shy]
    words:
      - Why: por qué
      - not: no (para negar una frase)
      - Are: eres
      - you: tú, usted
      - shy: tímido, tímida
      - She: ella
      - needs: necesita
      - you: te, ti
    exercises:
      - type: translation
        prompt: Te necesitamos.
        answer: We need you.
        also: []
        why: >-
          Primero quién, **we**; luego el verbo, y al final **you**.
      - type: vocabulary
        prompt: >-
          ¿Cómo es una persona **shy**?
        answer: tímida
        wrong:
          triste: >-
            «Triste» es **sad**. **Shy** es «tímida».
          pobre: >-
            «Pobre» es **poor**. **Shy** es «tímida».

  - id: words
    speaker: ben
    mood: tired
    en: Because my music is good, but my words aren't.
    stress: [music, words]
    es: Porque mi música es buena, pero mis letras no.
    grammar: >-
      En español puedes acabar con «mis letras no». En inglés hace falta el verbo, **aren't**, pero
      no repetir **good**. **Words** son «palabras» y también la letra de una canción.
    pattern:
      - "My music | **is** | good."
      - "My words | **aren't.**"
    pronunciation: >-
      **Music** suena «miúsik», con un zumbido en medio. **Words** lleva la vocal de *work*, no una
      «o»: «uerds».
    chunks: [but my words aren't, my music is good]
    words:
      - Because: porque
      - my: mi, mis
      - music: música
      - is: es
      - good: bueno, buena
      - but: pero
      - my: mi, mis
      - words: palabras, letra
      - aren't: no son
    exercises:
      - type: comprehension
        prompt: ¿Qué no le gusta a Ben de sus canciones?
        answer: La letra.
        wrong:
          La música.: >-
            De la música dice que es buena: **my music is good**. Falla la letra, **my words**.
          Ni la letra ni la música.: >-
            **But** marca un contraste: la música sí es buena, pero la letra no.
      - type: vocabulary
        prompt: >-
          Completa «Yo como porque tengo hambre»: *I eat ___ I'm hungry.*
        answer: because
        wrong:
          why: >-
            **Why** es el «¿por qué?» de la pregunta. Para dar la razón, **because**.
          before: >-
            **Before** es «antes de». Para dar la razón, **because**.

  - id: cup
    speaker: ana
    mood: suspicious
    caption: En una mesa queda un té frío. Bajo la taza asoma un papel.
    en: Wait. Is there something under that cup?
    es: Espera. ¿Hay algo debajo de esa taza?
    grammar: >-
      Para preguntar «¿hay?», cambia el orden: **is there**. Ana dice **something**, y no
      *anything*, porque ya cree que hay algo. **Under** incluye el «de» de «debajo de».
    pattern:
      - "There | **is** | something."
      - "**Is** | there | something?"
    pronunciation: >-
      **Something**, **under** y **cup** llevan la misma «a» corta, con la boca poco abierta. Si la
      abres como en *bag*, **cup** se vuelve *cap*, «gorra».
    chunks: [under that cup, Is there something under that cup]
    words:
      - Wait: esperar
      - Is: (forma «hay» con una cosa)
      - there: hay
      - something: algo
      - under: debajo de
      - that: ese, esa, eso
      - cup: taza
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Hay un banco aquí?»?
        answer: Is there a bank here?
        wrong:
          Is a bank here?: >-
            Falta **there**. «¿Hay?» son dos palabras: **is there**.
          Are there a bank here?: >-
            Es un solo banco, así que va **is there**.
      - type: translation
        prompt: La llave está debajo de la mesa.
        answer: The key is under the table.
        also:
          - The key is underneath the table.
          - The key is beneath the table.
          - The key is below the table.
          - The key's under the table.
        why: >-
          «Debajo de» es una sola palabra: **under**.

  - id: poem
    speaker: ben
    mood: smile
    caption: Ben lee el papel dos veces y empieza a marcar un ritmo.
    en: A poem with no name. I can sing this!
    es: Un poema sin firma. ¡Esto sí puedo cantarlo!
    grammar: >-
      **With no** equivale a «sin»: es el mismo **no** de *no customers*. **This** puede ir solo
      después del verbo, y no se repite con *it* como el «lo» de «cantarlo».
    pattern:
      - "A poem | **with no** | name."
    pronunciation: >-
      **Poem** lleva la fuerza al principio, no como «poema», y la «e» se relaja: «póuem». Termina
      **sing** con la «n» de «tengo», sin marcar la «g».
    chunks: [I can sing this, A poem with no name]
    words:
      - A: un, una
      - poem: poema
      - with: con
      - "no": ningún, nada de
      - name: nombre
      - I: yo
      - can: poder
      - sing: cantar
      - this: este, esta, esto
    exercises:
      - type: comprehension
        prompt: ¿Por qué cambia Ben de opinión?
        answer: Encontró una letra, aunque no sabe de quién es.
        wrong:
          Encontró una letra que lleva la firma de Grace.: >-
            El poema no tiene firma: **with no name**.
          Encontró una letra suya que había perdido.: >-
            No dice *my poem*. Es **a poem with no name**, un poema sin firma.
      - type: dictation
        answer: I can sing this.
        why: >-
          Ben sí puede: **can** suena débil, y la fuerza va en **sing**.

  - id: posters
    speaker: ana
    mood: smile
    caption: Ana mira el té frío y se guarda una sospecha.
    en: Saturday at eight! Now, where can we make posters?
    es: ¡El sábado a las ocho! Y ahora, ¿dónde podemos hacer carteles?
    grammar: >-
      Al anunciar un plan, di el día y luego la hora; ahí puedes quitar el *on* de *on Saturday*.
      Después de **where** sigue el orden de pregunta: **can we**.
    pattern:
      - "Where | **can** | we | make | posters?"
    pronunciation: >-
      **Saturday** lleva la fuerza al principio, y la sílaba de en medio casi se pierde: «sárerdei».
      **Eight** rima con *late*: «eit».
    chunks: [make posters, where can we make posters, Saturday at eight]
    words:
      - Saturday: sábado
      - at: a la, a las (con la hora)
      - eight: ocho
      - Now: ahora
      - where: dónde
      - can: poder
      - we: nosotros, nosotras
      - make: hacer, preparar
      - posters: carteles
    exercises:
      - type: translation
        prompt: El concierto es el sábado.
        answer: The concert is on Saturday.
        also:
          - The concert is Saturday.
          - The concert is this Saturday.
          - The concert's on Saturday.
          - The concert's Saturday.
          - The concert will be on Saturday.
          - The concert will be Saturday.
        why: >-
          «El sábado» es **on Saturday**, sin *the*.
      - type: grammar
        prompt: ¿Cómo preguntas «¿Dónde podemos comer?»?
        answer: Where can we eat?
        wrong:
          Where we can eat?: >-
            En una pregunta, **can** va delante de **we**.
          Where can we to eat?: >-
            Después de **can**, el verbo va sin *to*.
