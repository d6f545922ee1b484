# Prints "seconds hertz" for each voiced frame of a recording.
form Pitch
    sentence input
endform

Read from file: input$
To Pitch: 0.01, 60, 400
frames = Get number of frames
for frame to frames
    seconds = Get time from frame number: frame
    pitch = Get value in frame: frame, "Hertz"
    if pitch <> undefined
        appendInfoLine: seconds, " ", pitch
    endif
endfor
