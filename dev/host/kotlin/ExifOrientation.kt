package app.unstow.host

import java.io.IOException
import java.nio.ByteOrder
import javax.imageio.stream.ImageInputStream

private const val UPRIGHT = 1
private const val JPEG_START = 0xffd8
private const val EXIF_SEGMENT = 0xffe1
private val METADATA_SEGMENTS = 0xffe0..0xfffe
private const val EXIF_SIGNATURE = 0x45786966
private const val LITTLE_ENDIAN_MARK = 0x4949
private const val ORIENTATION_TAG = 0x0112

/** ImageIO does not read a JPEG's EXIF. Leaves the stream at its start. */
fun exifOrientationOf(input: ImageInputStream): Int = try {
    if (input.seekToExif()) input.readOrientation() else UPRIGHT
} catch (_: IOException) {
    UPRIGHT
} finally {
    input.byteOrder = ByteOrder.BIG_ENDIAN
    input.seek(0)
}

private fun ImageInputStream.seekToExif(): Boolean {
    if (readUnsignedShort() != JPEG_START) return false
    while (true) {
        val marker = readUnsignedShort()
        if (marker !in METADATA_SEGMENTS) return false
        val end = streamPosition + readUnsignedShort()
        if (marker == EXIF_SEGMENT && readInt() == EXIF_SIGNATURE && readUnsignedShort() == 0) return true
        seek(end)
    }
}

private fun ImageInputStream.readOrientation(): Int {
    val start = streamPosition
    if (readUnsignedShort() == LITTLE_ENDIAN_MARK) byteOrder = ByteOrder.LITTLE_ENDIAN
    skipBytes(2)
    seek(start + readUnsignedInt())
    repeat(readUnsignedShort()) {
        // An entry is a tag, a type, two halves of a count, and two halves of a value.
        val (tag, _, _, _, value) = List(6) { readUnsignedShort() }
        if (tag == ORIENTATION_TAG) return value
    }
    return UPRIGHT
}
