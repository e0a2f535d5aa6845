"""Generates the app icons, sample illustrations and HLS segments from SVG templates."""
