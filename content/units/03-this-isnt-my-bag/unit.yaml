id: not-my-bag
story: mochila
order: 3
level: A1
free: false
coach: elena
setting: other
scene: doorstep
title_en: This isn't my bag
title_es: Esta no es mi mochila
premise: De noche, bajo la lluvia y sin llaves.
recap: >-
  Mientras Ana le deletreaba su apellido al profesor, Ben salió corriendo con una mochila verde.
  Ella se llevó la otra, casi segura de que era la suya.
teaser: >-
  Ana tiene un número de teléfono y un cuaderno ajeno. Le espera su primera llamada en inglés.
can_do: Ya puedes decir qué es tuyo y qué no, y dar un número de teléfono.
teaches:
  language: That, these, they; isn't, aren't; your, his; plurals; 0 to 10
  sounds: Voiced th; bag/bug
facts:
  ana: >-
    Vive sola en un departamento pequeño. Su primer día de clases terminó bajo la lluvia, sin llaves
    y con ganas de hablar español.
  daniel: >-
    Tiene 31 años, es de Bogotá y trabaja en una editorial pequeña. Tiene un plan para todo, incluso
    para el inglés de su vecina.
relations:
  ana: { daniel: Vecino }
  daniel: { ana: Vecina }
lines:
  - id: neighbor
    speaker: daniel
    mood: concerned
    caption: Es de noche y llueve. Ana revuelve la mochila frente a su puerta.
    en: Hi, I'm Daniel, your neighbor. Are you okay?
    es: Hola, soy Daniel, tu vecino. ¿Estás bien?
    grammar: >-
      **Are you** ya lo conoces como «¿eres?»; aquí es «¿estás?». En inglés, «ser» y «estar» se
      dicen igual. **Are you okay?** se le dice a quien parece tener un problema.
    pattern:
      - "**Are** | you | okay?"
    pronunciation: >-
      En **neighbor**, la «gh» no suena, igual que en *right*. Son solo dos sílabas, con la fuerza
      en la primera: «néiber».
    chunks: [Are you okay, "I'm Daniel, your neighbor"]
    words:
      - Hi: hola
      - I'm: soy
      - Daniel: { gloss: nombre de persona, name: true }
      - your: tu, tus
      - neighbor: vecino, vecina
      - Are: estás
      - you: tú, usted
      - okay: bien
    exercises:
      - type: comprehension
        prompt: ¿Qué quiere saber Daniel?
        answer: Si a Ana le pasa algo.
        wrong:
          Si Ana es su vecina.: >-
            Eso no lo pregunta: **your neighbor** es su forma de presentarse. Después le pregunta si
            está bien.
          Si Ana es estudiante.: >-
            No dice *student*. Dice **okay**: quiere saber si está bien.
      - type: translation
        prompt: ¿Estás bien?
        answer: Are you okay?
        also:
          - Are you OK?
          - Are you all right?
          - Are you alright?
          - Are you well?
          - Are you fine?
          - Are you good?
          - You okay?
          - You OK?
          - Are you doing okay?
          - Are you feeling okay?
          - Are you feeling well?
          - Do you feel okay?
          - You all right?
        why: >-
          Es una pregunta, así que **are** va delante de **you**.

  - id: keys
    speaker: ana
    mood: concerned
    en: No, I'm not. Where are my keys?
    es: No, no estoy bien. ¿Dónde están mis llaves?
    grammar: >-
      **No, I'm not** responde sin repetir *okay*. Para el plural, añade una «s»: *key*, **keys**.
      Con varias cosas, *is* cambia a **are**, pero **my** se queda igual.
    pattern:
      - "Where | is | my key?"
      - "Where | **are** | my keys?"
    pronunciation: >-
      **Keys** no suena «keis», sino «kiis», con la «i» larga de *seat*. La «s» final zumba como una
      abeja: tócate la garganta y siente cómo vibra.
    chunks: [my keys, Where are my keys]
    words:
      - "No": "no"
      - I'm: estoy
      - not: no (para negar una frase)
      - Where: dónde
      - are: están
      - my: mi, mis
      - keys: llaves
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Dónde están tus vecinos?»?
        answer: Where are your neighbors?
        wrong:
          Where is your neighbors?: >-
            Son varios vecinos, así que va **are**.
          Where are yours neighbors?: >-
            **Your** no cambia en plural: vale por «tu» y por «tus».
      - type: dictation
        answer: Where are my keys?
        why: >-
          Lo que suena «kiis» se escribe **keys**. Como son varias, va con **are**.

  - id: in-your-bag
    speaker: daniel
    mood: calm
    en: They're in your bag, right?
    es: Están en tu mochila, ¿verdad?
    grammar: >-
      Para una cosa usas *it*; para varias, **they**. Aquí son las llaves: **they're** es *they
      are*. Cuando «en» quiere decir «dentro de», se dice **in**.
    pattern:
      - "It's | in your bag."
      - "**They're** | in your bag."
    pronunciation: >-
      Empieza **they're** con la lengua entre los dientes y deja que vibre, como en la «d» de
      «cada». Suena «der», en una sola sílaba.
    chunks: [in your bag, They're in your bag]
    words:
      - They're: están
      - in: en, dentro de
      - your: tu, tus
      - bag: mochila, bolso
      - right: ¿verdad?
    exercises:
      - type: grammar
        prompt: >-
          Te preguntan *Where are the keys?* ¿Cómo respondes «Están aquí»?
        answer: They're here.
        wrong:
          Are here.: >-
            Falta **they**, que ocupa el lugar de *the keys*.
          It's here.: >-
            **It** es para una sola cosa. Las llaves son varias: **they're**.
      - type: vocabulary
        prompt: >-
          Guardaste la llave dentro de la mochila. Completa: *The key is ___ the bag.*
        answer: in
        wrong:
          "on": >-
            Con **on**, la llave estaría encima de la mochila. «Dentro de» es **in**.
          from: >-
            **From** dice de dónde viene algo. «Dentro de» es **in**.

  - id: books
    speaker: ana
    mood: suspicious
    caption: Ana saca dos libros y un cuaderno.
    en: No keys. And these aren't my books!
    es: No hay llaves. ¡Y estos no son mis libros!
    grammar: >-
      **These** es el plural de *this*: «estos» o «estas». **Aren't** es *are not*. La palabra
      **no**, delante de una cosa, significa «ninguna»: **no keys**.
    pattern:
      - "This | is | my book."
      - "**These** | **aren't** | my books."
    pronunciation: >-
      Alarga la «i» de **these** y termina con un zumbido: «diis». Si la dices corta, se oye *this*
      y hablas de una sola cosa.
    chunks: [aren't my books, these aren't my books]
    words:
      - "No": ningún, nada de
      - keys: llaves
      - And: "y"
      - these: estos, estas
      - aren't: no son
      - my: mi, mis
      - books: libros
    exercises:
      - type: grammar
        prompt: >-
          Completa «Estas son mis llaves»: *___ my keys.*
        answer: These are
        wrong:
          This are: >-
            **This** es para una sola cosa. Para varias, **these**.
          These is: >-
            Con **these** va **are**, porque son varias cosas.
      - type: translation
        prompt: Estas no son tus llaves.
        answer: These aren't your keys.
        also:
          - These are not your keys.
          - These keys aren't yours.
          - These keys are not yours.
        why: >-
          Son varias: **these**, **aren't** y **keys**. Solo **your** se queda igual.

  - id: notebook
    speaker: daniel
    mood: suspicious
    en: Is that your name on the notebook?
    stress: [your]
    es: ¿Es tu nombre el que está en el cuaderno?
    grammar: >-
      El nombre está escrito en la tapa, por fuera: por eso Daniel dice **on**. Si estuviera en las
      páginas de adentro, diría *in the notebook*. En español, las dos cosas son «en».
    pattern:
      - "**on** | the notebook"
      - "**in** | the notebook"
    pronunciation: >-
      **Notebook** lleva la fuerza al principio: «nóutbuk». Las dos «o» de *book* suenan como una
      «u» corta. No pierdas la «k» final.
    chunks: [on the notebook, Is that your name]
    words:
      - Is: es
      - that: ese, esa, eso
      - your: tu, tus
      - name: nombre
      - "on": en, sobre
      - the: el, la, los, las
      - notebook: cuaderno
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Qué es aquí **notebook**?
        answer: un cuaderno
        wrong:
          una computadora: >-
            En algunos países se llama así a la computadora portátil, pero aquí es de papel: un
            cuaderno.
          un libro de texto: >-
            «Libro» es *book*. Un **notebook** es para tomar notas: un cuaderno.
      - type: voice_identify
        speaker: daniel
        says: Is that your book?
        why: Es Daniel. Su voz es mucho más grave que la de Ana.

  - id: his-bag
    speaker: ana
    mood: concerned
    caption: En la tapa hay tres letras.
    en: Ben! This isn't my bag. It's his bag!
    stress: [my, his]
    es: ¡Ben! Esta no es mi mochila. ¡Es la de él!
    grammar: >-
      **Isn't** es *is not*. **His** es «su» solo cuando el dueño es «él». Si ese «su» quiere decir
      «de usted», se dice *your*.
    pattern:
      - "This | **isn't** | my bag."
      - "It's | **his** | bag."
    pronunciation: >-
      Baja bien la mandíbula y alarga la vocal de **bag**, entre «a» y «e». Con una «a» corta se oye
      *bug*: «¡este no es mi bicho!».
    chunks: [It's his bag, This isn't my bag]
    words:
      - Ben: { gloss: nombre de persona, name: true }
      - This: este, esta, esto
      - isn't: no es
      - my: mi, mis
      - bag: mochila, bolso
      - It's: es
      - his: su, sus (de él)
      - bag: mochila, bolso
    video:
      title: Una cosa o varias
      steps:
        - caption: >-
            Para una cosa que tienes cerca, di **this is**.
          tiles: "**This** | **is** | my | book."
        - caption: >-
            Si no es tuya, cambia *is* por **isn't**.
          tiles: "This | **isn't** | my | book."
        - caption: >-
            Si es de él, di **his**.
          tiles: "This | is | **his** | book."
        - caption: >-
            Para varias cosas, di **these are** y añade una «s». *His* no cambia.
          tiles: "**These** | **are** | his | **books.**"
        - caption: >-
            Para negar con varias cosas, usa **aren't**.
          tiles: "These | **aren't** | my | books."
        - caption: >-
            Y para preguntar, **are** salta al principio.
          tiles: "**Are** | these | your | books?"
    exercises:
      - type: grammar
        prompt: Le hablas a Daniel de las llaves de Ben. ¿Cómo dices «Son sus llaves»?
        answer: They're his keys.
        wrong:
          They're your keys.: >-
            **Your** es «tus» o «de usted». Si son de él, **his**.
          Are his keys.: >-
            Falta **they**. «Son» se dice **they're**.
      - type: dictation
        answer: This isn't my bag.
        why: >-
          **Isn't** es *is not*: el apóstrofo ocupa el lugar de la «o».
      - type: comprehension
        prompt: ¿Qué acaba de descubrir Ana?
        answer: Que se llevó la mochila de Ben.
        wrong:
          Que Ben le dejó un regalo en la mochila.: >-
            Dice *this isn't my bag*: la mochila entera es de otra persona.
          Que se llevó la mochila de Daniel.: >-
            A Daniel le diría *your bag*. Dice **his bag**, la de él: la de Ben.

  - id: phone-number
    speaker: daniel
    mood: calm
    en: Is his phone number in the notebook, too?
    stress: [phone, too]
    es: ¿Su número de teléfono también está en el cuaderno?
    grammar: >-
      «Número de teléfono» se dice al revés y sin «de»: **phone number**. La última palabra dice qué
      es, un número; la primera dice de qué tipo.
    pattern:
      - "his | **phone** | number"
    pronunciation: >-
      La «ph» de **phone** suena «f» y la «e» es muda: «foun». La «u» de **number** se parece a una
      «a» corta: «námber».
    chunks: ["in the notebook, too", his phone number]
    words:
      - Is: está
      - his: su, sus (de él)
      - phone: teléfono
      - number: número
      - in: en, dentro de
      - the: el, la, los, las
      - notebook: cuaderno
      - too: también
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «mi número de teléfono»?
        answer: my phone number
        wrong:
          my number phone: >-
            Va al revés que en español: primero **phone** y después **number**.
          my number from phone: >-
            No lleva «de», y *from* solo indica origen. Basta con poner **phone** delante.
      - type: translation
        prompt: ¿Cuál es tu número de teléfono?
        answer: What's your phone number?
        also:
          - What's your telephone number?
          - What's your cell phone number?
          - What's your cell number?
          - What's your number?
          - What's your cellphone number?
          - What's your mobile number?
          - What's your mobile phone number?
        why: >-
          Empieza igual que *What's your name?* y termina con **phone number**.

  - id: digits
    speaker: ana
    mood: smile
    caption: Está en la primera página.
    en: Yes! Five five five, zero one four nine.
    es: ¡Sí! Cinco, cinco, cinco, cero, uno, cuatro, nueve.
    grammar: >-
      Los teléfonos suelen decirse cifra por cifra, no de dos en dos. Del 0 al 10, los números son
      **zero**, **one**, *two*, *three*, **four**, **five**, *six*, *seven*, *eight*, **nine** y
      *ten*.
    pronunciation: >-
      Termina **five** con los dientes sobre el labio de abajo: «faiv». **Zero** empieza con un
      zumbido de abeja, **one** suena «uan» y **nine**, «nain».
    chunks: [zero one four nine, Five five five]
    words:
      - "Yes": sí
      - Five: cinco
      - five: cinco
      - five: cinco
      - zero: cero
      - one: uno, un
      - four: cuatro
      - nine: nueve
    exercises:
      - type: vocabulary
        prompt: >-
          Te dictan *nine, one, five, four*. ¿Qué anotas?
        answer: 9, 1, 5, 4
        wrong:
          9, 1, 4, 5: >-
            Se parecen porque empiezan igual, pero **five** es 5 y **four** es 4.
          9, 0, 5, 4: >-
            **One** es 1. El 0 es **zero**.
      - type: voice_identify
        speaker: ana
        says: Four, one, five, nine.
        why: Es Ana. Su voz es más aguda que la de Daniel.

  - id: other-key
    speaker: daniel
    mood: smile
    caption: Daniel guarda las llaves de repuesto de todo el edificio.
    en: Call him. Your other key is in my kitchen.
    es: Llámalo. Tu otra llave está en mi cocina.
    grammar: >-
      El «lo» de «llámalo» es **him**, porque hablas de un hombre. Para una cosa sería *it*, como en
      *say it*. No lo confundas con *his*, que dice de quién es algo.
    pattern:
      - "Call | **him.**"
      - "Say | **it.**"
    pronunciation: >-
      La «th» de **other** es la de *this*, con la lengua entre los dientes: «áder». La «ll» de
      **call** es una simple «l»: «kol».
    chunks: [in my kitchen, Your other key, Call him]
    words:
      - Call: llamar
      - him: lo, le, él
      - Your: tu, tus
      - other: otro, otra
      - key: llave
      - is: está
      - in: en, dentro de
      - my: mi, mis
      - kitchen: cocina
    exercises:
      - type: grammar
        prompt: Hablas de Ben. ¿Cómo dices «Llámalo otra vez»?
        answer: Call him again.
        wrong:
          Call his again.: >-
            **His** es «su», como en *his bag*. El «lo» de «llámalo» es **him**.
          Call it again.: >-
            **It** es para cosas. Para un hombre, **him**.
      - type: comprehension
        prompt: ¿Cómo va a entrar Ana en su casa?
        answer: Con una llave que está en la cocina de Daniel.
        wrong:
          Con una llave que está en la mochila de Daniel.: >-
            No dice *in my bag*, sino **in my kitchen**: en mi cocina.
          Por la ventana de la cocina de Daniel.: >-
            En la cocina de Daniel está **your other key**, la otra llave de Ana.

  - id: spanish
    speaker: ana
    mood: cute
    caption: Daniel vuelve con la llave. Su paraguas tiene la bandera de Colombia.
    en: Thank you! Are you from Colombia? Spanish, please!
    es: ¡Gracias! ¿Eres de Colombia? ¡En español, por favor!
    grammar: >-
      «Gracias» son dos palabras: **thank you**, algo así como «te agradezco». Los idiomas se
      escriben siempre con mayúscula en inglés: **Spanish**.
    pronunciation: >-
      En **thank**, pon la lengua entre los dientes y deja salir solo aire. **Spanish** empieza con
      *sss*, como *student*: no digas «espanish».
    chunks: ["Spanish, please", Are you from Colombia, Thank you]
    words:
      - Thank: agradecer, dar las gracias
      - you: te, ti
      - Are: eres
      - you: tú, usted
      - from: de (origen)
      - Colombia: { gloss: país de Sudamérica, name: true }
      - Spanish: español
      - please: por favor
    exercises:
      - type: grammar
        prompt: Ya sabes preguntar el origen. ¿Cómo dices «¿Eres de Puebla?»?
        answer: Are you from Puebla?
        wrong:
          Are from Puebla?: >-
            Falta **you**, justo después de **are**.
          Are you in Puebla?: >-
            Con **in** preguntas «¿estás en Puebla?». El origen lleva **from**.
      - type: translation
        prompt: Gracias, vecino.
        answer: Thank you, neighbor.
        also:
          - Thank you, neighbour.
          - Thanks, neighbor.
          - Thanks, neighbour.
        why: >-
          **Thank you** son dos palabras, y **neighbor** lleva una «gh» que no suena.

  - id: only-english
    speaker: daniel
    mood: smile
    en: Yes, but with me, only English. That's the plan.
    stress: [me]
    es: Sí, pero conmigo, solo inglés. Ese es el plan.
    grammar: >-
      «Conmigo» son dos palabras: **with me**. Igual se forman *with you*, «contigo», y *with him*,
      «con él». **That's** es *that is*.
    pattern:
      - "with | **me**"
      - "with | **him**"
    pronunciation: >-
      **English** empieza con «i», aunque se escriba con «e», y termina como cuando pides silencio:
      «ínglish». **Me** suena «mi».
    chunks: [That's the plan, "with me, only English"]
    words:
      - "Yes": sí
      - but: pero
      - with: con
      - me: me, mí, yo
      - only: solo, solamente
      - English: inglés
      - That's: ese es, esa es, eso es
      - the: el, la, los, las
      - plan: plan
    exercises:
      - type: comprehension
        prompt: ¿Por qué Daniel no le habla a Ana en español?
        answer: Porque decidió usar solo inglés con ella.
        wrong:
          Porque en realidad no es de Colombia.: >-
            Responde *yes*: sí es de Colombia. Pero su plan es **only English**.
          Porque Ana le pidió practicar su inglés.: >-
            Ana pidió lo contrario: *Spanish, please!* El plan es de él.
      - type: translation
        prompt: Ana está conmigo.
        answer: Ana is with me.
        also:
          - Ana's with me.
          - Ana is here with me.
        why: >-
          «Conmigo» se dice con dos palabras: **with me**.

  - id: whats-in
    speaker: ana
    mood: suspicious
    caption: Del cuaderno asoma una hoja llena de tachones.
    en: Okay, only English. And what's in this notebook?
    es: Está bien, solo inglés. ¿Y qué hay en este cuaderno?
    grammar: >-
      Para preguntar qué hay dentro de algo, di **what's in** y la cosa. Palabra por palabra es
      «¿qué está en?». Al empezar una respuesta, **okay** sirve para aceptar.
    pattern:
      - "**What's** | **in** | this notebook?"
    pronunciation: >-
      Une **what's in** como si fuera una palabra: «uátsin». Empieza **only** con «ou», cerrando los
      labios poco a poco: «óunli».
    chunks: [what's in this notebook, "Okay, only English"]
    words:
      - Okay: bien
      - only: solo, solamente
      - English: inglés
      - And: "y"
      - what's: qué hay
      - in: en, dentro de
      - this: este, esta, esto
      - notebook: cuaderno
    exercises:
      - type: translation
        prompt: ¿Qué hay en tu mochila?
        answer: What's in your bag?
        also:
          - What's in your backpack?
          - What's inside your bag?
          - What's inside your backpack?
          - What is there in your bag?
          - What is there in your backpack?
          - What is there inside your bag?
          - What is there inside your backpack?
          - What do you have in your bag?
          - What do you have in your backpack?
        why: >-
          «¿Qué hay en?» se dice **what's in**.
      - type: dictation
        answer: What's in this notebook?
        why: >-
          Lo que suena «uátsin» son dos palabras: **what's in**. **Notebook** es una sola.
