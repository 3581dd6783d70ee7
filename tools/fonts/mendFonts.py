"""Writes app/assets/fonts: the two Quran fonts, mended where they misdraw Tanzil's text.

Run it from the repository's root, with `pip install fonttools`, after changing a font or a rule.
It is in Python since no JavaScript library can rewrite a font's shaping tables.
"""
from itertools import permutations
from pathlib import Path

from fontTools.feaLib.builder import addOpenTypeFeaturesFromString
from fontTools.pens.recordingPen import DecomposingRecordingPen
from fontTools.pens.transformPen import TransformPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont
from fontTools.varLib.featureVars import ShifterVisitor

PACKAGES = Path("node_modules/@expo-google-fonts")
BASE_GLYPH = 1
RA, FATHA, SMALL_ALEF, HAMZA, SUKUN = "uni0631", "uni064E", "uni0670", "uni0654", "uni0652"


def draw(font, name, width, parts):
    """Draws a glyph from others, each moved by (x, y). A new one is a base glyph."""
    glyphs, pen = font.getGlyphSet(), TTGlyphPen(None)
    for part, x, y in parts:
        outline = DecomposingRecordingPen(glyphs)
        glyphs[part].draw(outline)
        outline.replay(TransformPen(pen, (1, 0, 0, 1, x, y)))
    glyph = font["glyf"][name] = pen.glyph()
    glyph.recalcBounds(font["glyf"])
    font["hmtx"][name] = (width, glyph.xMin)
    font["GDEF"].table.GlyphClassDef.classDefs.setdefault(name, BASE_GLYPH)
    font.setGlyphOrder(font["glyf"].glyphOrder)


def add_rules(font, tag, feature, rules):
    """Substitutions run before the font's own, and positioning after its own."""
    scratch = TTFont()
    scratch.setGlyphOrder(font.getGlyphOrder())
    addOpenTypeFeaturesFromString(scratch, f"feature {feature} {{ {rules} }} {feature};", [tag])
    own, added = font[tag].table, scratch[tag].table
    first, last = (added, own) if tag == "GSUB" else (own, added)
    ShifterVisitor(len(first.LookupList.Lookup)).visit(last)
    own.LookupList.Lookup = first.LookupList.Lookup + last.LookupList.Lookup
    for record in own.FeatureList.FeatureRecord:
        if record.FeatureTag == feature:
            indexes = record.Feature.LookupListIndex
            indexes[:] = sorted({*indexes, *added.FeatureList.FeatureRecord[0].Feature.LookupListIndex})


def spread_ra_marks(font, width, parts):
    """2:72 has four marks on one ra, two of which stand after it. Shapers differ in their order."""
    draw(font, "ra.alef.hamza", width, parts)
    orders = permutations([FATHA, SMALL_ALEF, HAMZA, SUKUN])
    return "".join(f"sub {RA} {' '.join(marks)} by ra.alef.hamza;" for marks in orders)


def mend_amiri(font):
    parts = [(RA, 420, 0), (FATHA, 400, -330), (SMALL_ALEF, 250, -680), (HAMZA, 150, -130), (SUKUN, -30, -200)]
    add_rules(font, "GSUB", "ccmp", spread_ra_marks(font, 819, parts))
    add_rules(font, "GPOS", "mkmk", """
        # The small meem of iqlab clears a shadda's tanween, an alef and a final letter's tail.
        pos uni0651 [glyph00333 glyph01245] uni06E2' <-200 120 0 0>;
        pos uni0621 uni064B uni06E2' <60 400 0 0>;
        pos glyph00485 uni064D uni06ED' <-170 0 0 0>;
        pos glyph00467 uni064D uni06ED' <0 -430 0 0>;
        # The sign of ishmam in 12:11, and the hamza before the ghain in 35:12.
        pos uni064E uni06EB' <0 150 0 0>;
        pos uni0655' <170 0 0 0> glyph00338' <170 0 0 0> glyph00421;
    """)


def mend_scheherazade(font):
    parts = [(RA, 800, 0), (FATHA, 1060, -560), (SMALL_ALEF, 480, -560), (HAMZA, 110, -900), (SUKUN, 150, -330)]
    spread = spread_ra_marks(font, 1569, parts)
    wide = "uni0640.wide"
    parts = [(wide, 0, 0), (wide, 381, 0), ("uni06E5", 260, 380), ("uni0653.small", 200, -420)]
    draw(font, "tatweel.waw.madda", 762, parts)
    add_rules(font, "GSUB", "ccmp", f"""
        lookup ligatures {{
            {spread}
            sub uni0640 uni06E5 uni0653 by tatweel.waw.madda; # 17:7
        }} ligatures;
        # A hamza with kasra goes beneath its seat.
        @kasra = [uni0650 uni064D];
        lookup yeh {{ sub uni0626' @kasra by uni0649 uni0655; }} yeh;
        lookup waw {{ sub uni0624' @kasra by uni0648 uni0655; }} waw;
        lookup tatweel {{ sub uni0640 {HAMZA}' @kasra by uni0655; }} tatweel;
    """)
    # Pause signs clear the last vowel of their word.
    for sign in ["uni06D6", "uni06D7", "uni06D8", "uni06D9", "uni06DA"]:
        draw(font, sign, 0, [(sign, -200, 760)])
    # Its licence reserves the names Scheherazade and SIL for the unchanged font.
    for name_id, name in {1: "Quran Audio Naskh", 3: "QuranAudioNaskh", 4: "Quran Audio Naskh", 6: "QuranAudioNaskh"}.items():
        font["name"].removeNames(nameID=name_id)
        font["name"].setName(name, name_id, 3, 1, 0x409)


for source, mend, target in [
    ("amiri-quran/400Regular/AmiriQuran_400Regular.ttf", mend_amiri, "AmiriQuran.ttf"),
    ("scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf", mend_scheherazade, "Naskh.ttf"),
]:
    font = TTFont(PACKAGES / source, recalcTimestamp=False)
    font.ensureDecompiled()
    mend(font)
    font.save(Path("app/assets/fonts") / target)
