"""Turns one labelled clip into many: other voices, paces, rooms and microphones."""

import numpy as np
from scipy.ndimage import gaussian_filter
from scipy.signal import lfilter

BANDS = 40
CENTRES = 700 * np.expm1(np.linspace(np.log1p(80 / 700), np.log1p(7600 / 700), BANDS + 2)[1:-1])

# The corpus is read slowly, and a child's formants must come down to sound like an adult's.
PACE = {"adult": (0.85, 1.7), "child": (0.9, 1.9), "synthetic": (0.75, 1.4)}
FORMANTS = {"adult": (0.86, 1.14), "child": (0.72, 1.0), "synthetic": (0.85, 1.2)}

chance = np.random.default_rng(1)


def sometimes(share):
    return chance.random() < share


def decibels(low, high):
    return 10 ** (chance.uniform(low, high) / 10)


def colouring(depth):
    orders = np.arange(1, 7)
    waves = np.cos(np.outer(orders, np.linspace(0, np.pi, BANDS)))
    return np.exp(depth * (chance.normal(size=6) / orders) @ waves)


def flicker(frames):
    """How noise varies about its mean. A wider band averages more bins and varies less."""
    bins = np.maximum(1, np.gradient(CENTRES) / 50)
    return chance.gamma(bins, 1 / bins, (frames, BANDS))


def other_voice(power, kind):
    source = np.interp(CENTRES / chance.uniform(*FORMANTS[kind]), CENTRES, np.arange(BANDS))
    below = np.minimum(source.astype(int), BANDS - 2)
    power = power[:, below] * (below + 1 - source) + power[:, below + 1] * (source - below)
    if kind == "synthetic":
        roughness = gaussian_filter(chance.normal(size=power.shape), (3, 3))
        power = power * np.exp(chance.uniform(0, 7) * roughness)
    return power


def other_room(power):
    if sometimes(0.4):
        decay = chance.uniform(0.5, 0.82)
        echo = lfilter([0, 0, 1 - decay], [1, -decay], power, axis=0)
        power = power + decibels(-18, 0) * echo * flicker(len(power))
    if sometimes(0.65):
        shape = colouring(2)
        power = power + decibels(-38, -6) * power.mean() * shape / shape.mean() * flicker(len(power))
    return power


def other_microphone(power):
    if sometimes(0.12):
        distortion = power.mean(axis=1, keepdims=True) * colouring(0.7) * flicker(len(power))
        power = power + decibels(-25, -8) * distortion
    power = power * colouring(1.1)
    if sometimes(0.25):
        power = power / (1 + (CENTRES / chance.uniform(3400, 7000)) ** chance.uniform(10, 50))
    if sometimes(0.15):
        power = power / (1 + (chance.uniform(100, 350) / CENTRES) ** 6)
    return power


def normalised(power):
    """The same steps as functions/src/speech/network/normalise.ts."""
    energy = power.mean(axis=1)
    loud = energy >= energy.max() / 300
    level = np.log(power / energy[loud].mean() + 1e-5)
    band_means = level[loud].mean(axis=0)
    trust = loud.sum() / (loud.sum() + 50)
    return (level - trust * band_means - (1 - trust) * band_means.mean()) / 3


def variation(power, states, kind):
    """The network's input and targets for one fresh variation of a clip."""
    frames = np.arange(0, len(power) - 1, chance.uniform(*PACE[kind])).round().astype(int)
    power, states = other_microphone(other_room(other_voice(power[frames], kind))), states[frames]
    # A chunk is normalised by itself, with little to go on.
    pieces = 1 + len(power) // chance.integers(50, 130) if sometimes(0.35) else 1
    inputs = np.concatenate([normalised(piece + 1e-6) for piece in np.array_split(power, pieces)])
    hidden = chance.integers(BANDS)
    inputs[:, hidden : hidden + chance.integers(5)] = 0
    return inputs.astype(np.float32), states
