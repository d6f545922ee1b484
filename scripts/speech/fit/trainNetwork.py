"""Trains the phone network. Usage: trainNetwork.py FRAMES_FOLDER WEIGHTS.json"""

import base64
import json
import sys
from pathlib import Path

import numpy as np
import torch
from torch import nn

from augment import BANDS, chance, variation

STATES, UNLABELLED = 120, 255
WIDTH = 128
EPOCHS, ROW_FRAMES, BATCH_ROWS = 12, 96, 24


class Layer(nn.Module):
    """A convolution over time and bands. It keeps the length in time, but for its stride."""

    def __init__(self, inputs, outputs, kernel, stride=(1, 1), spacing=1):
        super().__init__()
        padding = (spacing * (kernel[0] // 2), 0)
        self.conv = nn.Conv2d(inputs, outputs, kernel, stride, padding, (spacing, 1), bias=False)
        self.norm = nn.BatchNorm2d(outputs)

    def forward(self, x):
        y = self.norm(self.conv(x)).relu()
        return x + y if x.shape == y.shape else y


def build_network():
    return nn.Sequential(
        Layer(1, 16, (5, 5), (2, 2)),
        Layer(16, 32, (3, 4), (1, 2)),
        Layer(32, WIDTH, (1, 8)),
        *(Layer(WIDTH, WIDTH, (3, 1), spacing=spacing) for spacing in (1, 1, 2, 2, 1)),
        # It runs at half the frame rate, so each step answers for two frames.
        nn.Conv2d(WIDTH, 2 * STATES, 1),
    ).to(memory_format=torch.channels_last)


def read_clips(folder):
    rows = [row.split("\t") for row in (folder / "clips.tsv").read_text().splitlines()]
    ends = np.cumsum([int(frames) for _, frames in rows])
    power = np.fromfile(folder / "bands.f32", np.float32).reshape(-1, BANDS)
    states = np.fromfile(folder / "states.u8", np.uint8)
    states[states < 3] = 0  # Silence has no start, middle and end.
    return list(zip(np.split(power, ends), np.split(states, ends), [kind for kind, _ in rows]))


def batches(clips):
    inputs, states = map(np.concatenate, zip(*(variation(*clip) for clip in clips)))
    starts = chance.permutation(np.arange(0, len(states) - ROW_FRAMES, ROW_FRAMES))
    for batch in np.array_split(starts, len(starts) // BATCH_ROWS):
        frames = batch[:, None] + np.arange(ROW_FRAMES)
        yield torch.from_numpy(inputs[frames])[:, None], torch.from_numpy(states[frames]).long()


def train(network, clips):
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=0.05, fused=True)
    for epoch in range(EPOCHS):
        epoch_batches, losses = list(batches(clips)), []
        for step, (inputs, states) in enumerate(epoch_batches):
            done = (epoch + step / len(epoch_batches)) / EPOCHS
            optimiser.param_groups[0]["lr"] = 0.004 * min(done / 0.02, 1 - done)
            logits = network(inputs).permute(0, 2, 3, 1).reshape(-1, STATES)
            loss = nn.functional.cross_entropy(
                logits, states.flatten(), ignore_index=UNLABELLED, label_smoothing=0.02
            )
            optimiser.zero_grad()
            loss.backward()
            optimiser.step()
            losses.append(loss.item())
        print(f"epoch {epoch + 1}: loss {np.mean(losses):.3f}", flush=True)


def discount_common_states(output, clips):
    """Without this, a rare vowel loses to a common one that fits no better."""
    counts = np.bincount(np.concatenate([states for _, states, _ in clips]))[:STATES]
    shares = np.clip(counts / counts.sum(), 0.002, 0.04)
    output.bias.data -= torch.from_numpy(0.7 * np.log(np.tile(shares, 2))).float()


def exported(layer):
    conv = nn.utils.fuse_conv_bn_eval(layer.conv, layer.norm) if isinstance(layer, Layer) else layer
    weights = conv.weight.detach().permute(0, 2, 3, 1).flatten(1).numpy()
    scales = np.abs(weights).max(axis=1) / 127
    as_bytes = (weights / scales[:, None]).round().astype(np.int8).tobytes()
    return {
        "kernel": conv.kernel_size,
        "stride": conv.stride,
        "spacing": conv.dilation[0],
        "biases": [round(bias, 4) for bias in conv.bias.tolist()],
        "scales": [float(f"{scale:.4g}") for scale in scales],
        "weights": base64.b64encode(as_bytes).decode(),
    }


if __name__ == "__main__":
    torch.manual_seed(1)
    network, clips = build_network(), read_clips(Path(sys.argv[1]))
    train(network, clips)
    discount_common_states(network[-1], clips)
    Path(sys.argv[2]).write_text(json.dumps([exported(layer) for layer in network.eval()]) + "\n")
