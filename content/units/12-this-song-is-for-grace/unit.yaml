id: song-for-grace
story: cinco-minutos
order: 12
level: A1
free: false
coach: marco
setting: cafe
scene: concert
title_en: This song is for Grace
title_es: Esta canción es para Grace
premise: Sábado, ocho de la noche. Es ahora o nunca.
recap: >-
  Kate resultó ser la hija de Grace. Ana le pidió cinco minutos, y ella no prometió nada. Esta noche
  Ben estrena su canción, con la letra de un poema que apareció debajo de una taza.
teaser: >-
  Madre e hija se miran desde los dos extremos del café. ¿Bastarán cinco minutos? ¿Y alguien ha
  visto a Daniel?
can_do: Ya puedes dar tu opinión, animar a alguien y dedicar una canción.
teaches:
  language: They; best; think + clause; review of A1
  sounds: Linking; aspirated p, t, k
facts:
  ben: Por fin tocó en público. Por una vez, llegó a tiempo.
  sam: Odia el té. Lo pedía cada mañana solo para que Grace se acercara a su mesa.
  grace: Sabe lo que pide cada cliente, pero nunca adivinó por qué Sam pedía té.
relations:
  sam: { grace: Gran amor }
  grace: { sam: Admirador }
lines:
  - id: these-people
    speaker: grace
    mood: smile
    caption: No queda ni una mesa libre.
    en: Look at all these people! We need more chairs.
    es: ¡Miren a toda esta gente! Necesitamos más sillas.
    grammar: >-
      «Gente» es singular, pero **people** es plural, como «personas»: se dice **these people** y
      *people are*. Lo que miras va después de **look at**.
    pattern:
      - "Look at | all | **these** | people!"
    pronunciation: >-
      Une **look at all** como una sola palabra: «lu-ka-ról». Suelta la primera *p* de **people**
      con un soplo que puedas sentir en la mano.
    chunks: [We need more chairs, all these people, Look at all these people]
    words:
      - Look: mirar
      - at: a, hacia
      - all: todo, todos
      - these: estos, estas
      - people: gente, personas
      - We: nosotros, nosotras
      - need: necesitar
      - more: más
      - chairs: sillas
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Esta gente está esperando»?
        answer: These people are waiting.
        wrong:
          This people is waiting.: >-
            **People** es plural: va con **these** y con **are**.
          These peoples are waiting.: >-
            **People** ya es plural: aquí no lleva *-s*.
      - type: comprehension
        prompt: ¿Qué problema tiene Grace esta noche?
        answer: Le faltan sillas.
        wrong:
          Le faltan clientes.: >-
            ¡Ya no! Dice **look at all these people**.
          Le faltan tazas.: >-
            «Tazas» es **cups**. Ella pide **more chairs**.

  - id: looking-at-me
    speaker: ben
    mood: concerned
    en: They're all looking at me. I can't do it.
    stress: [can't]
    es: Todos me están mirando. No puedo hacerlo.
    grammar: >-
      **They** es «ellos» o «ellas». Para decir «todos están», pon **all** después de **they're**.
      **Me** va al final, detrás de **at**.
    pattern:
      - "They're | **all** | looking | at me."
    pronunciation: >-
      Di **can't** con fuerza, con un soplo en la *c* y un corte seco al final. Une **do it** sin
      pausa: «dú-it».
    chunks: [I can't do it, looking at me, They're all looking at me]
    words:
      - They're: están
      - all: todo, todos
      - looking: mirando
      - at: a, hacia
      - me: me, mí, yo
      - I: yo
      - can't: no poder
      - do: hacer
      - it: lo, la
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Ellos la están mirando»?
        answer: They're looking at her.
        wrong:
          They're looking her.: >-
            Para mirar a alguien hace falta **at**.
          They're her looking at.: >-
            **Her** va al final, después de **at**.
      - type: dictation
        answer: I can't do it.
        why: >-
          **Can't** lleva apóstrofo, y el «lo» de «hacerlo» es **it**.

  - id: ready
    speaker: sam
    mood: calm
    caption: Sam le alcanza la guitarra. También le tiemblan las manos.
    en: Yes, you can. I think we're ready.
    es: Sí puedes. Creo que estamos listos.
    grammar: >-
      Para opinar, di **I think** y una frase completa. El «que» de «creo que» no hace falta. Y
      **ready** no cambia en plural.
    pattern:
      - "**I think** | we're | ready."
    pronunciation: >-
      Para **think**, asoma la lengua entre los dientes y sopla; con «s» dirías *sink*, «hundirse».
      En **ready** no suena la *a*.
    chunks: [we're ready, I think we're ready, "Yes, you can"]
    words:
      - "Yes": sí
      - you: tú, usted
      - can: poder
      - I: yo
      - think: creer, pensar
      - we're: estamos
      - ready: listo, lista
    video:
      title: Creo que…
      steps:
        - caption: Así dices algo que sabes con certeza.
          tiles: "We're | **ready.**"
        - caption: >-
            Pon **I think** delante y es una opinión. No hace falta «que».
          tiles: "**I think** | we're | ready."
        - caption: La segunda parte siempre dice de quién hablas.
          tiles: "I think | **they're** | ready."
        - caption: >-
            Si hablas de una cosa, no olvides **it**.
          tiles: "I think | **it's** | ready."
        - caption: >-
            Para decir «creo que no», lo normal es negar *think*.
          tiles: "**I don't think** | it's | ready."
        - caption: Y así pides la opinión de otra persona.
          tiles: "**Do you think** | it's | ready?"
    exercises:
      - type: grammar
        prompt: Hablas de una canción. ¿Cómo dices «Creo que es buena»?
        answer: I think it's good.
        wrong:
          I think is good.: >-
            La segunda parte también necesita decir qué es: **it's**.
          I'm think it's good.: >-
            «Creo» es solo **I think**, sin *am*.
      - type: translation
        prompt: Creo que ella está cansada.
        answer: I think she's tired.
        also:
          - I think that she's tired.
          - I believe she's tired.
          - I believe that she's tired.
          - I guess she's tired.
          - I guess that she's tired.
        why: >-
          Después de **I think** va una frase completa: **she's tired**.

  - id: for-grace
    speaker: ben
    mood: calm
    en: Good evening, everyone. This song is for Grace.
    es: Buenas noches a todos. Esta canción es para Grace.
    grammar: >-
      «Buenas noches» tiene dos traducciones: **good evening** al llegar y *good night* al
      despedirte. **For** dice para quién es algo.
    pattern:
      - "This song | is | **for** | Grace."
    pronunciation: >-
      **Evening** tiene dos sílabas: «íiv-ning». Pégale la *d* de **good**, sin pausa. En **this
      song**, las dos *s* se funden en una.
    chunks: [for Grace, This song is for Grace, "Good evening, everyone"]
    words:
      - Good: bueno, buena
      - evening: noche (sus primeras horas)
      - everyone: todos, todo el mundo
      - This: este, esta, esto
      - song: canción
      - is: es
      - for: para
      - Grace: { gloss: nombre de persona, name: true }
    exercises:
      - type: vocabulary
        prompt: Llegas a una cena a las ocho de la noche. ¿Cómo saludas?
        answer: Good evening!
        wrong:
          Good night!: >-
            **Good night** es para despedirte o irte a dormir.
          Good morning!: >-
            **Good morning** solo se usa hasta el mediodía.
      - type: translation
        prompt: Esta silla es para ti.
        answer: This chair is for you.
        also:
          - This seat is for you.
          - This chair's for you.
        why: >-
          «Para ti» es **for you**.

  - id: cold-tea
    speaker: ben
    mood: cute
    caption: Recita sobre la guitarra.
    en: My tea is cold, but you are here.
    es: Mi té está frío, pero tú estás aquí.
    grammar: >-
      Al conversar dirías *you're here*. Separado, **you are** suena más lento y más serio, como
      pide un poema. El mismo verbo dice cómo está algo y dónde está alguien.
    pronunciation: >-
      **Tea** y **cold** empiezan con un golpe de aire que no tienen «té» ni «col». Pon la mano
      frente a la boca: debes sentirlo.
    chunks: [but you are here, My tea is cold]
    words:
      - My: mi, mis
      - tea: té
      - is: está
      - cold: frío, fría
      - but: pero
      - you: tú, usted
      - are: estás
      - here: aquí
    exercises:
      - type: comprehension
        prompt: ¿Qué siente quien escribió el poema?
        answer: Que ella le importa más que el té.
        wrong:
          Que deberían servirle el té más caliente.: >-
            No es una queja. Lo importante viene después de **but**: «tú estás aquí».
          Que ella está demasiado lejos.: >-
            Dice **you are here**: ella está aquí.
      - type: voice_identify
        speaker: grace
        says: I think they're ready.
        why: Es Grace. Dijo «Creo que están listos».

  - id: best-song
    speaker: grace
    mood: smile
    caption: El café entero aplaude.
    en: That's the best song ever, Ben! But why tea?
    es: ¡Es la mejor canción del mundo, Ben! Pero ¿por qué té?
    grammar: >-
      **The best** es «el mejor» o «la mejor», y va antes de la cosa. Si dices de quién es, quita
      **the**: *my best friend*. **Ever** agranda el elogio: «de todos los tiempos».
    pattern:
      - "That's | **the best** | song | ever!"
    pronunciation: >-
      No metas una vocal entre **best** y **song**: la *t* casi desaparece entre las dos *s*. La de
      **tea**, en cambio, sale con aire.
    chunks: [But why tea, the best song ever, "That's the best song ever, Ben"]
    words:
      - That's: ese es, esa es, eso es
      - the: el, la, los, las
      - best: el mejor, la mejor
      - song: canción
      - ever: de todos los tiempos
      - Ben: { gloss: nombre de persona, name: true }
      - But: pero
      - why: por qué
      - tea: té
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Grace hace el mejor café»?
        answer: Grace makes the best coffee.
        wrong:
          Grace makes the more good coffee.: >-
            «El mejor» tiene su propia palabra: **the best**.
          Grace make the best coffee.: >-
            Con Grace, el verbo lleva *-s*: **makes**.
      - type: translation
        prompt: Eres mi mejor amigo.
        answer: You're my best friend.
        why: >-
          **Best** va entre **my** y **friend**, igual que en español.

  - id: not-my-words
    speaker: ben
    mood: calm
    en: It's my music, but they aren't my words.
    es: La música es mía, pero la letra no.
    grammar: >-
      **They** también sirve para cosas. **Music** es una sola y va con **it**; **words**, la letra
      de la canción, son varias y van con **they**.
    pattern:
      - "**It** | is | my music."
      - "**They** | aren't | my words."
    pronunciation: >-
      **Music** empieza con «miu», y su *s* zumba. Dale la fuerza a **music** y a **words**, las dos
      cosas que Ben separa.
    chunks: [my words, they aren't my words, It's my music]
    words:
      - It's: es
      - my: mi, mis
      - music: música
      - but: pero
      - they: ellos, ellas
      - aren't: no son
      - my: mi, mis
      - words: palabras, letra
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No son mis llaves»?
        answer: They aren't my keys.
        wrong:
          Aren't my keys.: >-
            Falta **they**, aunque hables de cosas.
          They don't are my keys.: >-
            **Are** se niega solo, sin **don't**: **aren't**.
      - type: voice_identify
        speaker: sam
        says: We need more coffee.
        why: Es Sam. Dijo «Necesitamos más café».

  - id: hate-tea
    speaker: sam
    mood: cute
    caption: Sam se pone de pie.
    en: They're my words, Grace. And I hate tea.
    stress: [my, hate]
    es: La letra es mía, Grace. Y odio el té.
    grammar: >-
      Para hablar de algo en general, el inglés no suele usar *the*: **I hate tea**, *I love music*.
      *I hate the tea* sería un té en particular.
    pattern:
      - "I | hate | **tea.**"
    pronunciation: >-
      Pon la fuerza en **my**: es una confesión. Sopla la *h* de **hate**; sin ella suena igual que
      *eight*, «ocho».
    chunks: [And I hate tea, "They're my words, Grace"]
    words:
      - They're: son
      - my: mi, mis
      - words: palabras, letra
      - Grace: { gloss: nombre de persona, name: true }
      - And: "y"
      - I: yo
      - hate: odiar
      - tea: té
    exercises:
      - type: comprehension
        prompt: ¿Qué confiesa Sam?
        answer: Que él escribió el poema.
        wrong:
          Que él compuso la música.: >-
            La música es de Ben. Sam dice **my words**: la letra.
          Que le encanta el té.: >-
            **Hate** es lo contrario de **love**: lo odia.
      - type: grammar
        prompt: Hablas de tus gustos en general. ¿Cómo dices «Me encanta la música»?
        answer: I love music.
        wrong:
          I love the music.: >-
            Con **the** hablas de una música en particular, no de toda.
          Me love music.: >-
            La frase empieza con **I**, aunque en español digas «me».

  - id: every-morning
    speaker: grace
    mood: suspicious
    en: But you ask for it every morning!
    es: ¡Pero si lo pides todas las mañanas!
    grammar: >-
      Para pedir una cosa se dice **ask for**; sin **for**, *ask* suele ser «preguntar». **Every**
      es «cada», así que **morning** va sin «s».
    pattern:
      - "You | ask | **for** | it."
    pronunciation: >-
      Di **for it every** de corrido, como una sola palabra; la *t* suena como la «r» de «cara».
      **Every** tiene solo dos sílabas: «év-ri».
    chunks: [every morning, ask for it, you ask for it every morning]
    words:
      - But: pero
      - you: tú, usted
      - ask: pedir
      - for: por
      - it: lo, la
      - every: cada
      - morning: mañana (parte del día)
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Siempre pido café»: *I always ___ coffee*.
        answer: ask for
        wrong:
          ask: >-
            Para pedir una cosa, **ask** necesita **for**.
          ask to: >-
            **To** iría delante de un verbo. Con una cosa se usa **for**.
          pay for: >-
            **Pay for** es «pagar». «Pedir» es **ask for**.
      - type: dictation
        answer: You ask for it every morning.
        why: >-
          Suenan pegadas, pero **ask for it** son tres palabras.

  - id: my-table
    speaker: sam
    mood: smile
    en: Because you bring it to my table.
    stress: [you]
    es: Porque tú lo traes a mi mesa.
    grammar: >-
      En «lo traes», el «lo» va delante; en inglés, **it** sigue al verbo. Después viene **to**, que
      dice adónde llega.
    pattern:
      - "You | bring | **it** | to my table."
    pronunciation: >-
      Toda la fuerza va en **you**: ella es la razón. Une **bring it**, y suelta con aire la *t* de
      **table**: «téi-bol».
    chunks: [to my table, you bring it to my table]
    words:
      - Because: porque
      - you: tú, usted
      - bring: traer, llevar
      - it: lo, la
      - to: a, hasta
      - my: mi, mis
      - table: mesa
    exercises:
      - type: comprehension
        prompt: ¿Por qué pide Sam té todos los días?
        answer: Para tener cerca a Grace.
        wrong:
          Para poder ocupar una mesa.: >-
            No es por la mesa, sino por quién se acerca a ella: **you bring it**.
          Para llevárselo a Grace.: >-
            Es ella quien lo trae: **you bring it to my table**.
      - type: grammar
        prompt: Hablas del pastel. ¿Cómo dices «Ella lo trae»?
        answer: She brings it.
        wrong:
          She it brings.: >-
            **It** va después del verbo.
          She bring it.: >-
            Con **she**, el verbo lleva *-s*: **brings**.

  - id: at-the-door
    speaker: grace
    mood: cute
    caption: Grace le toma la mano. Suena la campanilla, pero la gente tapa la entrada.
    en: Oh, Sam. Wait. Who's that at the door?
    es: Ay, Sam. Espera. ¿Quién está en la puerta?
    grammar: >-
      **Who's that?** pregunta por alguien que ves de lejos y no reconoces. **That** vale para un
      hombre o una mujer, y no es descortés.
    pattern:
      - "Who's | **that** | at the door?"
    pronunciation: >-
      La *w* de **who's** no suena: es un soplo y una «u» larga. Al unir **that at**, la *t* del
      medio suena como la «r» de «cara».
    chunks: [at the door, Who's that at the door, "Oh, Sam"]
    words:
      - Oh: ay, ah
      - Sam: { gloss: nombre de persona, name: true }
      - Wait: esperar
      - Who's: quién es
      - that: ese, esa, eso
      - at: en, junto a
      - the: el, la, los, las
      - door: puerta
    exercises:
      - type: grammar
        prompt: Ves a alguien a lo lejos. ¿Cómo preguntas quién es?
        answer: Who's that?
        wrong:
          Who's this?: >-
            **This** es para alguien que tienes cerca. De lejos se usa **that**.
          Who is?: >-
            La pregunta queda a medias: falta **that**.
      - type: translation
        prompt: ¿Quién está cantando?
        answer: Who's singing?
        also:
          - Who is singing?
          - Who's that singing?
        why: >-
          **Who's** es *who is*, y «cantando» lleva **-ing**.

  - id: five-minutes
    speaker: sam
    mood: smile
    en: I think it's Kate. Do you have five minutes?
    es: Creo que es Kate. ¿Tienes cinco minutos?
    grammar: >-
      Para decir quién llega o quién llama se usa **it's**, aunque sea una persona: **it's Kate**,
      *it's me*. Después ya puedes seguir con *she*.
    pattern:
      - "I think | **it's** | Kate."
    pronunciation: >-
      Une **think it's**: la *k* salta a la palabra siguiente, «kits». Luego suelta la de **Kate**
      con un soplo: «keit».
    chunks: [Do you have five minutes, I think it's Kate]
    words:
      - I: yo
      - think: creer, pensar
      - it's: es
      - Kate: { gloss: nombre de persona, name: true }
      - Do: (marca la pregunta)
      - you: tú, usted
      - have: tener
      - five: cinco
      - minutes: minutos
    exercises:
      - type: grammar
        prompt: Llaman a la puerta. ¿Cómo dices «Creo que es Daniel»?
        answer: I think it's Daniel.
        wrong:
          I think is Daniel.: >-
            Falta **it**: para decir quién es, usa **it's**.
          I think what it's Daniel.: >-
            El «que» de «creo que» nunca es **what**. Puedes omitirlo.
      - type: comprehension
        prompt: ¿Para qué son los cinco minutos que menciona Sam?
        answer: Para que Grace hable con su hija.
        wrong:
          Para que Grace le prepare otro té.: >-
            ¡Sam odia el té! Lo dice por quien acaba de llegar: **it's Kate**.
          Para esperar a que llegue Kate.: >-
            Kate ya llegó: es quien está **at the door**.
