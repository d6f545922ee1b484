# Gives a recording another speaker's size, by playing it at another rate, and a new melody.
form Reshape
    sentence input
    sentence output
    positive rate
    sentence seconds
    sentence hertz
endform

sound = Read from file: input$
Override sampling frequency: rate
duration = Get total duration
manipulation = To Manipulation: 0.01, 55, 320

times$# = splitByWhitespace$# (seconds$)
pitches$# = splitByWhitespace$# (hertz$)
melody = Create PitchTier: "melody", 0, duration
for i to size (times$#)
    Add point: number (times$# [i]), number (pitches$# [i])
endfor

selectObject: manipulation, melody
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Scale peak: 0.9
Save as WAV file: output$
