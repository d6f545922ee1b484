# Everyone who is seen or heard. docs/course.md explains the fields.
# A role and a sample show from a character's first scene on, so they must spoil nothing.
characters:
  ana:
    name: Ana
    story: mochila
    role: Estudiante nueva
    look: { head: longBangs, skin: "d08b5b", clothes: "ffcf77" }
    voice: { base: slt, pitch: 205 }
    voice_label: Voz joven y clara
    sample: Hi! I'm Ana. Nice to meet you.
  ben:
    name: Ben
    story: mochila
    role: Un chico de la universidad
    look: { head: short4, skin: "ffdbb4", clothes: "78e185" }
    voice: { base: rms, formants: 1.06, pitch: 130 }
    voice_label: Voz joven y ligera
    sample: Hey! I'm Ben. How are you?
  sam:
    name: Sam
    story: mochila
    role: Profesor
    look: { head: noHair2, skin: "ae5d29", clothes: "8fa7df", glasses: glasses3, beard: goatee1 }
    voice: { base: awb, formants: 0.97, pitch: 110 }
    voice_label: Voz serena, con acento escocés
    sample: Good morning. My name is Sam Miller.
  daniel:
    name: Daniel
    story: mochila
    role: Vecino de Ana
    look: { head: short1, skin: "edb98a", clothes: "9ddadb", beard: full }
    voice: { base: rms, formants: 0.96, pitch: 92 }
    voice_label: Voz grave y tranquila
    sample: Hello. I'm Daniel. Nice to meet you.
  grace:
    name: Grace
    story: cafe
    role: Dueña del café
    look: { head: grayBun, skin: "ae5d29", clothes: "e78276", hair: "e8e1e1", glasses: glasses }
    voice: { base: slt, formants: 0.93, pitch: 158 }
    voice_label: Voz cálida y madura
    sample: Good morning! I'm Grace. Come in.
  kate:
    name: Kate
    story: cinco-minutos
    role: Jefa de Daniel
    look: { head: mediumBangs2, skin: "ffdbb4", clothes: "e279c7", hair: "b58143" }
    voice: { base: rms, formants: 1.18, pitch: 185 }
    voice_label: Voz firme
    sample: Hello. I'm Kate. I work with Daniel.
coaches:
  elena:
    look: { head: bun, skin: "edb98a", clothes: "e279c7", lowered: 3 }
    voice: { base: slt, formants: 0.98, pitch: 178 }
  marco:
    look: { head: short5, skin: "d08b5b", clothes: "ffcf77", glasses: glasses4 }
    voice: { base: rms, pitch: 104 }
