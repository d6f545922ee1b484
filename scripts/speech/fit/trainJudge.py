"""Trains the judge of words. Usage: trainJudge.py WORDS.jsonl WEIGHTS.json"""

import json
import sys
from pathlib import Path

import torch
from torch import nn

HIDDEN, STEPS, BATCH = 24, 4000, 256
FURTHEST = 4

# The network learnt from this corpus and is surer on it than elsewhere. Blurring its figures makes
# the judge listen to the recogniser too.
NETWORK_FIGURES = [
    ["misfit", "phoneMisfit", "worstPhoneMisfit", "totalMisfit", "networkLead"],
    ["takeMisfit", "takePhoneMisfit", "neighbourMisfit"],
]


def train(inputs, doubts, names):
    judge = nn.Sequential(nn.Linear(inputs.shape[1], HIDDEN), nn.ReLU(), nn.Linear(HIDDEN, 1))
    optimiser = torch.optim.Adam(judge.parameters(), weight_decay=0.001)
    for step in range(STEPS):
        optimiser.param_groups[0]["lr"] = 0.01 * (1 - step / STEPS)
        batch = torch.randint(len(inputs), (BATCH,))
        # Jitter keeps the judge from leaning on fine differences that only these speakers show.
        jittered = inputs[batch] + 0.15 * torch.randn(BATCH, inputs.shape[1])
        for figures in NETWORK_FIGURES:
            jittered[:, [names.index(name) for name in figures]] += 0.3 * torch.randn(BATCH, 1)
        loss = nn.functional.binary_cross_entropy_with_logits(judge(jittered)[:, 0], doubts[batch])
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
    return judge


def units(layer):
    return [
        {"weights": [round(weight, 4) for weight in weights], "bias": round(bias, 4)}
        for weights, bias in zip(layer.weight.tolist(), layer.bias.tolist())
    ]


if __name__ == "__main__":
    torch.manual_seed(1)
    words = [json.loads(row) for row in Path(sys.argv[1]).read_text().splitlines()]
    names = list(words[0]["figures"])
    figures = torch.tensor([[float(word["figures"][name]) for name in names] for word in words])
    spreads, means = torch.std_mean(figures, dim=0)
    inputs = ((figures - means) / spreads).clamp(-FURTHEST, FURTHEST)
    judge = train(inputs, torch.tensor([float(word["doubt"]) for word in words]), names)
    scales = [
        {"name": name, "mean": round(mean, 4), "spread": round(spread, 4)}
        for name, mean, spread in zip(names, means.tolist(), spreads.tolist())
    ]
    weights = {"inputs": scales, "hidden": units(judge[0]), "output": units(judge[2])[0]}
    Path(sys.argv[2]).write_text(json.dumps(weights) + "\n")
