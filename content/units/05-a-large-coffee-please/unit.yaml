id: large-coffee
story: cafe
order: 5
level: A1
free: false
coach: elena
setting: cafe
scene: cafe
title_en: A large coffee, please
title_es: Un café grande, por favor
premise: Invita Ben. Solo falta que llegue.
recap: >-
  Ben tiene la mochila de Ana, con sus llaves y su dinero. Prometió devolvérsela a las nueve en el
  café de la esquina, y además invitar. Le rogó que no leyera su cuaderno de canciones, pero ya era
  tarde.
teaser: >-
  Ana dibuja en una servilleta para pasar el rato. No sabe que alguien sigue cada trazo.
can_do: Ya puedes pedir en un café, preguntar cuánto es y entender el precio.
teaches:
  language: Ordering; a, an; how much; prices; 11 to 100; some, any
  sounds: j/y; final consonants
facts:
  ana: >-
    No soporta deberle nada a nadie. Cuando se pone nerviosa, necesita un bolígrafo y cualquier
    papel.
  grace: >-
    Tiene 60 años y es la dueña del café de la esquina. Recuerda lo que pide cada cliente, y hasta
    qué mochila lleva.
relations:
  grace: { ana: Clienta nueva, ben: Cliente de siempre }
lines:
  - id: would-like
    speaker: grace
    mood: smile
    caption: Las nueve en punto. Todas las mesas están libres.
    en: Good morning! I'm Grace. What would you like?
    es: ¡Buenos días! Soy Grace. ¿Qué te gustaría pedir?
    grammar: >-
      **What would you like?** es «¿qué te gustaría?». La oirás en cafés y restaurantes. Apréndela
      entera; para responder, basta con nombrar lo que quieres y añadir *please*.
    pattern:
      - "What | **would** | you | **like?**"
    pronunciation: >-
      La «l» de **would** es muda: rima con *good*, pero empieza con los labios redondos y sin «g».
      Cierra **like** con la «k»: «laik».
    chunks: [would you like, What would you like]
    words:
      - Good: bueno, buena
      - morning: mañana (parte del día)
      - I'm: soy
      - Grace: { gloss: nombre de persona, name: true }
      - What: qué
      - would: (convierte «gusta» en «gustaría»)
      - you: tú, usted
      - like: gustar
    exercises:
      - type: dictation
        answer: What would you like?
        why: >-
          **Would** lleva una «l» que no suena, y **like**, una «e» final que tampoco.
      - type: vocabulary
        prompt: >-
          En un café te dicen *What would you like?* ¿Qué respondes?
        answer: Coffee, please.
        wrong:
          Yes, please.: >-
            No es una pregunta de sí o no. **What** te pide que digas qué quieres.
          Great, thank you.: No te preguntan cómo estás, sino qué te gustaría pedir.

  - id: large
    speaker: ana
    mood: smile
    en: A large coffee, please. And an orange juice.
    es: Un café grande, por favor. Y un jugo de naranja.
    grammar: >-
      Lo que describe va delante: **large coffee**. Cuidado: **large** es «grande», no «largo».
      Antes de un sonido de vocal, *a* se convierte en **an**: **an orange juice**.
    pattern:
      - "a | **large** | coffee"
      - "**an** | orange | juice"
    pronunciation: >-
      La «j» de **juice** no es una jota. Pon la lengua como para decir «ch» y haz vibrar la
      garganta: «dyuus». Con ese mismo sonido terminan **large** y **orange**.
    chunks: [an orange juice, "A large coffee, please"]
    words:
      - A: un, una
      - large: grande
      - coffee: café (la bebida)
      - please: por favor
      - And: "y"
      - an: un, una (ante vocal)
      - orange: naranja
      - juice: jugo
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «un libro de inglés»?
        answer: an English book
        wrong:
          a English book: >-
            **English** empieza con vocal, así que *a* se convierte en **an**.
          a book English: >-
            Lo que describe va delante: **English book**.
      - type: vocabulary
        prompt: >-
          ¿Cómo es *a large kitchen*?
        answer: grande
        wrong:
          larga: >-
            Se parece, pero **large** no es «larga». Habla del tamaño: grande.
          lujosa: >-
            **Large** solo habla del tamaño: grande.
      - type: translation
        prompt: Un jugo grande, por favor.
        answer: A large juice, please.
        also:
          - A big juice, please.
          - One large juice, please.
          - One big juice, please.
          - Please, a large juice.
          - Please, a big juice.
          - Please, one large juice.
          - Please, one big juice.
          - I'd like a large juice, please.
        why: >-
          El tamaño va antes de la bebida: **a large juice**.

  - id: anything
    speaker: grace
    mood: smile
    en: Do you want anything to eat? Some cake?
    es: ¿Quieres algo de comer? ¿Un poco de pastel?
    grammar: >-
      En una pregunta, **anything** es «algo», y «de comer» se dice **to eat**. **Some** es «un poco
      de»: sirve para ofrecer o pedir sin decir cuánto.
    pattern:
      - "anything | **to** | eat"
      - "**some** | cake"
    pronunciation: >-
      Pronuncia el final de cada palabra, sin añadir vocal: la «t» de **eat**, la «m» de **some**,
      «sam», y la «k» de **cake**, «keik».
    chunks: [Some cake, anything to eat, Do you want anything to eat]
    words:
      - Do: (marca la pregunta)
      - you: tú, usted
      - want: querer
      - anything: algo (en preguntas)
      - to: para, de (ante un verbo)
      - eat: comer
      - Some: un poco de
      - cake: pastel
    exercises:
      - type: grammar
        prompt: >-
          Completa «¿Quieres algo para leer?»: *Do you want anything ___?*
        answer: to read
        wrong:
          read: >-
            Falta **to**, que une **anything** con el verbo.
          from read: >-
            **From** indica origen. Delante del verbo va **to**.
      - type: translation
        prompt: ¿Quieres un poco de café?
        answer: Do you want some coffee?
        also:
          - Do you want a little coffee?
          - Do you want a bit of coffee?
          - Do you want a little bit of coffee?
          - Do you want any coffee?
          - Would you like some coffee?
          - Would you like a little coffee?
          - Would you like a bit of coffee?
          - Would you like a little bit of coffee?
          - Would you like any coffee?
          - Want some coffee?
          - You want some coffee?
        why: >-
          «Un poco de» cabe en una palabra: **some**.

  - id: how-much
    speaker: ana
    mood: cute
    en: Yes, I'm very hungry. How much is it?
    es: Sí, tengo mucha hambre. ¿Cuánto es?
    grammar: >-
      En inglés el hambre no se tiene: se está hambriento. Por eso va con **I'm** y no con *I have*.
      Para preguntar un precio, di **how much is it?**
    pattern:
      - "**I'm** | very | hungry."
      - "**How much** | is | it?"
    pronunciation: >-
      No olvides el soplo de **hungry**, «jángri»: sin él se parece a *angry*, «enojado». Une el
      final de la pregunta: «machísit».
    chunks: [How much is it, I'm very hungry]
    words:
      - "Yes": sí
      - I'm: estoy
      - very: muy
      - hungry: con hambre
      - How: cuán, qué tan
      - much: mucho
      - is: es
      - it: eso (la cosa de la que se habla)
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Tienes hambre?»?
        answer: Are you hungry?
        wrong:
          Do you have hungry?: >-
            El hambre no va con *have*. **Hungry** es «hambriento», así que va con **are**.
          Do you hungry?: >-
            **Hungry** no es un verbo. Se pregunta igual que *Are you okay?*
      - type: translation
        prompt: ¿Cuánto cuesta el pastel?
        answer: How much is the cake?
        also:
          - How much does the cake cost?
          - How much for the cake?
          - How much is it for the cake?
          - What does the cake cost?
          - What's the price of the cake?
        why: >-
          Para un precio basta con **how much is** y la cosa.

  - id: price
    speaker: grace
    mood: calm
    caption: Grace le sirve todo.
    en: That's twelve dollars and fifty cents.
    es: Son doce dólares con cincuenta centavos.
    grammar: >-
      El total se da con **that's**, y el «con» del precio es **and**. Once es *eleven* y doce,
      **twelve**. Del 13 al 19, los números acaban en *-teen*: *fifteen* es 15 y **fifty**, 50.
    pattern:
      - "twelve dollars | **and** | fifty cents"
    pronunciation: >-
      Pon la fuerza al principio de **fifty**: «fífti». Si la pones al final, se parece a *fifteen*,
      15. **Twelve** es una sola sílaba y acaba en «v»: «tuelv».
    chunks: [fifty cents, twelve dollars and fifty cents]
    words:
      - That's: ese es, esa es, eso es
      - twelve: doce
      - dollars: dólares
      - and: "y"
      - fifty: cincuenta
      - cents: centavos
    exercises:
      - type: comprehension
        prompt: ¿Cuánto cuesta el desayuno de Ana?
        answer: $12.50
        wrong:
          $12.15: >-
            Quince es *fifteen*. Grace dice **fifty**, cincuenta.
          $20.50: >-
            Veinte es *twenty*. Grace dice **twelve**, doce.
      - type: voice_identify
        speaker: grace
        says: I love orange juice.
        why: Es Grace. Su voz es más grave que la de Ana.

  - id: minute
    speaker: ana
    mood: concerned
    caption: Ana mira hacia la puerta.
    en: Just a minute. My friend isn't here yet.
    es: Un momento. Mi amigo todavía no llega.
    grammar: >-
      «Todavía no» se parte en dos: el «no» va en **isn't** y **yet** cierra la frase. **Just a
      minute**, «solo un minuto», sirve para pedir que te esperen.
    pattern:
      - "My friend | **isn't** | here | **yet.**"
    pronunciation: >-
      En **just**, la lengua toca el paladar, como en *juice*. En **yet** no lo toca: empieza con
      una «i» suave, «iet». Si lo toca, dices *jet*. **Minute** suena «mínit».
    chunks: [isn't here yet, My friend isn't here yet, Just a minute]
    words:
      - Just: solo, solamente
      - a: un, una
      - minute: minuto
      - My: mi, mis
      - friend: amigo, amiga
      - isn't: no está
      - here: aquí
      - yet: todavía (al negar)
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Todavía no tengo hambre»?
        answer: I'm not hungry yet.
        wrong:
          Yet no I'm hungry.: >-
            Ese es el orden del español. Niega con **I'm not** y deja **yet** para el final.
          I don't have hungry yet.: >-
            **Yet** está bien puesto, pero el hambre va con **I'm**, no con *have*.
      - type: dictation
        answer: Just a minute.
        why: >-
          Suena «mínit», pero se escribe **minute**. Delante va una **a** que casi no se oye.

  - id: forty
    speaker: grace
    mood: suspicious
    caption: Pasa un buen rato. Ana no se atreve a tocar el pastel.
    en: It's nine forty. Where's your friend?
    es: Son las nueve y cuarenta. ¿Dónde está tu amigo?
    grammar: >-
      Para dar la hora, di **it's**, la hora y los minutos, sin «las» ni «y». Del 20 al 90, de diez
      en diez, los números acaban en *-ty*: *twenty*, *thirty*, **forty**, *fifty*, *sixty*,
      *seventy*, *eighty*, *ninety*. Cien es *one hundred*.
    pattern:
      - "**It's** | nine | forty."
    pronunciation: >-
      La «i» de **friend** no suena, pero la «d» final sí: «frend». En Estados Unidos, la «t» de
      **forty** es un toque rápido de la lengua: «fórdi».
    chunks: [Where's your friend, It's nine forty]
    words:
      - It's: es la, son las (con la hora)
      - nine: nueve
      - forty: cuarenta
      - Where's: dónde está
      - your: tu, tus
      - friend: amigo, amiga
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Son las cuatro y cincuenta»?
        answer: It's four fifty.
        wrong:
          They're four fifty.: >-
            En español «son» va en plural, pero en inglés la hora siempre lleva **it's**.
          It's the four and fifty.: >-
            Sobran **the** y **and**: solo van la hora y los minutos.
      - type: comprehension
        prompt: ¿Cuánto retraso lleva Ben?
        answer: Cuarenta minutos.
        wrong:
          Catorce minutos.: >-
            Catorce acaba en *-teen*: *fourteen*. Grace dice **forty**, cuarenta.
          Cincuenta minutos.: >-
            Cincuenta es *fifty*. Grace dice **forty**, cuarenta.
        why: >-
          La cita era a las nueve, y ya son las **nine forty**.

  - id: any-money
    speaker: ana
    mood: concerned
    en: I don't know. And I don't have any money.
    es: No sé. Y no tengo nada de dinero.
    grammar: >-
      Al afirmar se usa *some*: *I have some money*. Al negar cambia a **any**, «nada de». En inglés
      se niega una sola vez: después de **don't**, no digas *no money*.
    pattern:
      - "I | have | some | money."
      - "I | **don't** | have | **any** | money."
    pronunciation: >-
      **Any** suena «éni», con «e». Pégale la «v» final de **have**, y así no se pierde: «ja-véni».
    chunks: [any money, I don't have any money, I don't know]
    words:
      - I: yo
      - don't: no (delante de un verbo)
      - know: saber
      - And: "y"
      - I: yo
      - don't: no (delante de un verbo)
      - have: tener
      - any: ningún, nada de (al negar)
      - money: dinero
    video:
      title: Un poco o nada
      steps:
        - caption: >-
            Si tienes un poco de algo, di **some**.
          tiles: "I | have | **some** | money."
        - caption: >-
            Al negar con *don't*, *some* cambia a **any**.
          tiles: "I | don't | have | **any** | money."
        - caption: >-
            Para preguntar si hay algo, también va **any**.
          tiles: "Do | you | have | **any** | money?"
        - caption: >-
            Pero cuando ofreces algo, lo normal es **some**.
          tiles: "Do | you | want | **some** | cake?"
        - caption: >-
            Si lo quieres, sigue con **some**.
          tiles: "I | want | **some** | cake."
        - caption: >-
            Si no, niega una sola vez: **don't** y después **any**.
          tiles: "I | **don't** | want | **any** | cake."
    exercises:
      - type: grammar
        prompt: >-
          Completa «No quiero nada de pastel»: *I don't want ___ cake.*
        answer: any
        wrong:
          "no": >-
            Ya negaste con **don't**, y en inglés se niega una sola vez. Usa **any**.
          anything: >-
            **Anything** va solo. Delante de una cosa, como **cake**, se usa **any**.
      - type: translation
        prompt: No tengo nada de café.
        answer: I don't have any coffee.
        also:
          - I don't have any coffee at all.
          - I do not have any coffee.
          - I do not have any coffee at all.
          - I haven't got any coffee.
          - I haven't got any coffee at all.
          - I have no coffee.
          - I have no coffee at all.
          - I don't have coffee.
          - I don't have coffee at all.
          - I've got no coffee.
        why: >-
          Niega con **don't** y pon **any** delante de la cosa.

  - id: that-bag
    speaker: grace
    mood: suspicious
    caption: Grace se fija en la mochila verde.
    en: Wait, I know that bag. Is your friend Ben?
    stress: [know]
    es: Espera, yo conozco esa mochila. ¿Tu amigo es Ben?
    grammar: >-
      **That** puede ir solo, como en *Is that your bag?*, o justo delante de la cosa: **that bag**,
      «esa mochila». **Friend** no cambia: vale por «amigo» y por «amiga».
    pattern:
      - "I know | **that** | bag."
    pronunciation: >-
      En **that bag**, frena el aire con la lengua en la «t» y pasa directo a la «b», sin meter una
      vocal. Sube el tono en **Ben**.
    chunks: [Is your friend Ben, I know that bag]
    words:
      - Wait: esperar
      - I: yo
      - know: conocer
      - that: ese, esa, eso
      - bag: mochila, bolso
      - Is: es
      - your: tu, tus
      - friend: amigo, amiga
      - Ben: { gloss: nombre de persona, name: true }
    exercises:
      - type: comprehension
        prompt: ¿Cómo adivina Grace a quién espera Ana?
        answer: Reconoce la mochila.
        wrong:
          Reconoce el cuaderno.: >-
            No dice *notebook*. Dice **I know that bag**: conozco esa mochila.
          Ana le dijo su nombre.: >-
            Ana solo dijo *my friend*. La pista es **that bag**, esa mochila.
      - type: translation
        prompt: Quiero ese pastel.
        answer: I want that cake.
        also:
          - I would like that cake.
        why: >-
          «Quiero» es **I want**, y **that** va justo delante de la cosa.

  - id: with-him
    speaker: ana
    mood: tired
    en: Yes! My bag is with him. My money, too.
    stress: [him, too]
    es: ¡Sí! Mi mochila la tiene él. Mi dinero también.
    grammar: >-
      Palabra por palabra es «mi mochila está con él». Después de **with**, «él» se dice **him**,
      como en *call him*. Con **too** no hace falta repetir la frase: **my money, too**.
    pattern:
      - "My bag | is | with | **him.**"
    pronunciation: >-
      Termina **with** con la lengua entre los dientes. Luego cierra los labios en la «m» de
      **him**, para que no acabe en «n».
    chunks: ["My money, too", My bag is with him]
    words:
      - "Yes": sí
      - My: mi, mis
      - bag: mochila, bolso
      - is: está
      - with: con
      - him: lo, le, él
      - My: mi, mis
      - money: dinero
      - too: también
    exercises:
      - type: grammar
        prompt: >-
          Hablas de Daniel. Completa «Mi amiga está con él»: *My friend is with ___.*
        answer: him
        wrong:
          his: >-
            **His** es «su», como en *his bag*. «Con él» es **with him**.
          it: >-
            **It** es para cosas. Para un hombre, **him**.
      - type: voice_identify
        speaker: ana
        says: The coffee is very good.
        why: Es Ana. Su voz es más aguda que la de Grace.

  - id: dont-worry
    speaker: grace
    mood: smile
    en: Don't worry, he's always late. Eat your cake.
    stress: [always]
    es: No te preocupes, él siempre llega tarde. Cómete el pastel.
    grammar: >-
      **He's** es *he is*. En inglés, «llegar tarde» se dice como «estar tarde»: **he's late**.
      **Always** va justo después de **he's**. En **don't worry** no hay nada que traduzca el «te».
    pattern:
      - "He's | **always** | late."
    pronunciation: >-
      La «o» de **worry** no suena «o». Empieza con los labios redondos y pasa casi directo a la «r»
      inglesa: «uéri». **Always** lleva la fuerza al principio: «ólueis».
    chunks: [Eat your cake, he's always late, Don't worry]
    words:
      - Don't: no (delante de un verbo)
      - worry: preocuparse
      - he's: él es, él está
      - always: siempre
      - late: tarde
      - Eat: comer
      - your: tu, tus
      - cake: pastel
    exercises:
      - type: grammar
        prompt: Hablas de Ben. ¿Cómo dices «Siempre tiene hambre»?
        answer: He's always hungry.
        wrong:
          Always is hungry.: >-
            Falta **he**. Empieza con **he's** y pon **always** después.
          His always hungry.: >-
            Suena parecido, pero **his** es «su». «Él está» es **he's**.
      - type: comprehension
        prompt: ¿Cómo reacciona Grace?
        answer: Tranquiliza a Ana y le dice que coma.
        wrong:
          Le pide a Ana que pague antes de comer.: >-
            No habla de pagar. Dice **don't worry** y **eat your cake**: que no se preocupe y coma.
          Se preocupa, porque Ben es muy puntual.: >-
            Al contrario: **he's always late**, siempre llega tarde.

  - id: pen
    speaker: ana
    mood: cute
    caption: Ana mira el local y alisa una servilleta.
    en: Thank you so much. Do you have a pen?
    es: Muchísimas gracias. ¿Tiene un bolígrafo?
    grammar: >-
      Para agradecer con más fuerza, añade **so much** después de **thank you**. Ana trataría a
      Grace de usted, pero en inglés nada cambia: **do you have** es «¿tienes?» y «¿tiene?».
    pattern:
      - "Thank you | **so much.**"
    pronunciation: >-
      Suelta la «p» de **pen** con un golpe de aire, como para mover una servilleta. **Much**
      termina en «ch», sin vocal después: «mach».
    chunks: [Do you have a pen, Thank you so much]
    words:
      - Thank: agradecer, dar las gracias
      - you: te, ti
      - so: tan, muy
      - much: mucho
      - Do: (marca la pregunta)
      - you: tú, usted
      - have: tener
      - a: un, una
      - pen: bolígrafo
    exercises:
      - type: translation
        prompt: Necesito un bolígrafo.
        answer: I need a pen.
        also:
          - I need a ballpoint pen.
          - I need one pen.
          - I need one ballpoint pen.
        why: >-
          Empieza con **I**. **Pen** empieza con consonante, así que lleva **a**.
      - type: dictation
        answer: Thank you so much.
        why: >-
          **Thank** empieza con «th», y lo que suena «mach» se escribe **much**.
