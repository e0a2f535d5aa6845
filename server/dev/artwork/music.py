"""Synthesises the clips' audio: a plucked melody in raga Bhupali over a tanpura drone."""

import math
import wave
from array import array
from pathlib import Path

from dev.hls_media import CLIP_DURATION_SECONDS

# At this rate a segment holds a whole number of 1,024-sample AAC frames.
SAMPLE_RATE = 32_000
PEAK_AMPLITUDE = 14_000
TONIC_HERTZ = 277.18
ATTACK_SECONDS = 0.012
HARMONIC_GAINS = (1.0, 0.4, 0.16, 0.06)

# Just-intonation ratios to the tonic. A comma marks the lower octave, an apostrophe the upper.
NOTE_RATIOS = {
    "S,": 1 / 2,
    "P,": 3 / 4,
    "D,": 5 / 6,
    "S": 1,
    "R": 9 / 8,
    "G": 5 / 4,
    "P": 3 / 2,
    "D": 5 / 3,
    "S'": 2,
    "R'": 9 / 4,
}
REST = "-"
MELODY = """
    S  -  R  G   P  -  G  -    D  P  G  R   G  -  -  -
    G  -  P  D   S' -  D  -    S' R' S' D   P  -  -  -
    D  -  S' D   P  -  G  -    P  D  P  G   R  -  -  -
    G  -  P  G   R  -  S  D,   S  R  G  R   S  -  -  -
"""
DRONE = "S, P, S P, " * 4


def write_music(output_path: Path) -> None:
    """Write a mono WAV file of CLIP_DURATION_SECONDS whose end joins its start."""
    samples = [0.0] * (SAMPLE_RATE * CLIP_DURATION_SECONDS)
    _mix_voice(samples, score=MELODY, gain=1, decay_seconds=0.45)
    _mix_voice(samples, score=DRONE, gain=0.4, decay_seconds=1)
    scale = PEAK_AMPLITUDE / max(abs(sample) for sample in samples)
    with wave.open(str(output_path), "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(2)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(array("h", (round(sample * scale) for sample in samples)))


def _mix_voice(samples: list[float], *, score: str, gain: float, decay_seconds: float) -> None:
    """Add the notes of `score`, evenly spaced, to `samples`, wrapping around at the end."""
    notes = score.split()
    for note_index, note in enumerate(notes):
        if note == REST:
            continue
        start_index = note_index * len(samples) // len(notes)
        pluck = _synthesise_pluck(TONIC_HERTZ * NOTE_RATIOS[note], decay_seconds=decay_seconds)
        for sample_index, sample in enumerate(pluck, start=start_index):
            samples[sample_index % len(samples)] += gain * sample


def _synthesise_pluck(hertz: float, *, decay_seconds: float) -> list[float]:
    audible_seconds = decay_seconds * math.log(1000)  # Until the level has fallen by 60 dB.
    samples = []
    for sample_index in range(int(audible_seconds * SAMPLE_RATE)):
        seconds = sample_index / SAMPLE_RATE
        envelope = min(1, seconds / ATTACK_SECONDS) * math.exp(-seconds / decay_seconds)
        tone = sum(
            gain * math.sin(math.tau * hertz * harmonic * seconds)
            for harmonic, gain in enumerate(HARMONIC_GAINS, start=1)
        )
        samples.append(envelope * tone)
    return samples
