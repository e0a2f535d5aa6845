"""Encodes the animated scenes and the music as fMP4 HLS segments with ffmpeg."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.artwork.music import SAMPLE_RATE, write_music
from dev.artwork.rendering import render_template
from dev.hls_media import (
    AUDIO_CHANNEL,
    CLIP_DURATION_SECONDS,
    INIT_FILE_NAME,
    SEGMENT_DURATION_SECONDS,
    VIDEO_CHANNEL,
    get_variant_directory,
)

FRAME_WIDTH = 960
FRAME_RATE = 15
AAC_FRAME_SAMPLE_COUNT = 1024
CLIP_SAMPLE_COUNT = CLIP_DURATION_SECONDS * SAMPLE_RATE

# The AAC encoder prepends one priming frame. Truncating and delaying the input by one frame makes
# the track start at zero and last exactly CLIP_DURATION_SECONDS.
AUDIO_FILTER = (
    f"atrim=end_sample={CLIP_SAMPLE_COUNT - AAC_FRAME_SAMPLE_COUNT},"
    f"asetpts=PTS+{AAC_FRAME_SAMPLE_COUNT}"
)

VIDEO_OPTIONS = {
    "high": "-crf 33 -b:a 20k",
    "medium": "-crf 34 -b:a 14k",
    "low": "-crf 33 -b:a 12k",
}
AUDIO_OPTIONS = {"high": "-b:a 48k", "low": "-b:a 16k"}

CAPTIONS = {
    "news-studio": ("The day’s top stories", "आज की बड़ी ख़बरें"),
    "cricket-stadium": ("From the ground", "खेल के मैदान से"),
    "rocket-launch": ("Science and space", "विज्ञान और अंतरिक्ष"),
    "farm-tractor": ("From the fields", "खेत-खलिहान से"),
    "monsoon-city": ("Weather watch", "मौसम का हाल"),
    "mountain-train": ("Across the country", "देश भर से"),
}


def write_clips() -> None:
    with TemporaryDirectory() as directory_name:
        work_directory = Path(directory_name)
        music_path = work_directory / "music.wav"
        write_music(music_path)
        for clip in AUDIO_CHANNEL.clips:
            _encode_audio_clip(clip, music_path=music_path)
        for clip in VIDEO_CHANNEL.clips:
            _write_frames(clip, output_directory=work_directory)
            _encode_video_clip(clip, frame_directory=work_directory, music_path=music_path)


def _write_frames(clip: str, *, output_directory: Path) -> None:
    english, hindi = CAPTIONS[clip]
    caption = render_template("caption.svg.j2", width=FRAME_WIDTH, english=english, hindi=hindi)
    for index in range(CLIP_DURATION_SECONDS * FRAME_RATE):
        seconds = index / FRAME_RATE
        frame = render_template(f"scenes/{clip}.svg.j2", width=FRAME_WIDTH, seconds=seconds)
        frame.paste(caption, mask=caption)
        frame.save(output_directory / f"{index}.png", compress_level=1)


def _encode_audio_clip(clip: str, *, music_path: Path) -> None:
    for variant in AUDIO_CHANNEL.variants:
        _encode_segments(
            input_arguments=["-i", str(music_path)],
            codec_options=AUDIO_OPTIONS[variant.name],
            output_directory=get_variant_directory(clip=clip, variant=variant),
        )


def _encode_video_clip(clip: str, *, frame_directory: Path, music_path: Path) -> None:
    frame_arguments = ["-framerate", str(FRAME_RATE), "-i", str(frame_directory / "%d.png")]
    for variant in VIDEO_CHANNEL.variants:
        _encode_segments(
            input_arguments=[*frame_arguments, "-i", str(music_path)],
            # Without B-frames both tracks start at zero, so consecutive clips leave no gap.
            codec_options=f"""
                -vf scale=size={variant.resolution}:out_color_matrix=bt709 -pix_fmt yuv420p
                -colorspace bt709 -color_primaries bt709 -color_trc bt709
                -c:v libx264 -profile:v main -level 3.1 -preset veryslow -bf 0
                -g {FRAME_RATE * SEGMENT_DURATION_SECONDS} -sc_threshold 0
                -x264-params stitchable=1 {VIDEO_OPTIONS[variant.name]}
            """,
            output_directory=get_variant_directory(clip=clip, variant=variant),
        )


def _encode_segments(
    *, input_arguments: list[str], codec_options: str, output_directory: Path
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    output_options = f"""
        {codec_options} -c:a aac -af {AUDIO_FILTER}
        -bitexact -f hls -hls_segment_type fmp4 -hls_time {SEGMENT_DURATION_SECONDS}
        -hls_fmp4_init_filename {INIT_FILE_NAME} -hls_segment_filename %d.m4s index.m3u8
    """
    subprocess.run(
        ["ffmpeg", "-nostdin", "-loglevel", "error", *input_arguments, *output_options.split()],
        cwd=output_directory,
        check=True,
    )
    # dev.hls_playlists builds the playlists that are served.
    (output_directory / "index.m3u8").unlink()
