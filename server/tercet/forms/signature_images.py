"""The vector image of a signature, as it is stored and printed."""

from collections.abc import Sequence
from itertools import pairwise
from math import dist

from tercet.core.schemas import ResponseModel

# The view box. The app's drawing area has the same aspect ratio.
IMAGE_WIDTH = 600
IMAGE_HEIGHT = 300
# In the request's unit coordinates. Taps and slips of the finger are shorter.
MIN_STROKE_LENGTH = 0.1

Strokes = Sequence[Sequence[tuple[float, float]]]


class SignatureImage(ResponseModel):
    """Holds either SVG `path_data` or a `typed_name`."""

    view_box: str = f"0 0 {IMAGE_WIDTH} {IMAGE_HEIGHT}"
    path_data: str | None = None
    typed_name: str | None = None


def calculate_stroke_length(strokes: Strokes) -> float:
    return sum(dist(*segment) for stroke in strokes for segment in pairwise(stroke))


def build_path_data(strokes: Strokes) -> str:
    subpaths = []
    for stroke in filter(None, strokes):
        points = [f"{x * IMAGE_WIDTH:.1f} {y * IMAGE_HEIGHT:.1f}" for x, y in stroke]
        # Repeating the first point makes a one-point stroke print as a dot.
        subpaths.append(f"M{points[0]} L{' '.join(points)}")
    return " ".join(subpaths)
