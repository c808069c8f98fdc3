package app.unstow.host

import app.unstow.storage.engine.content.GreyPicture
import app.unstow.storage.engine.content.PictureDecoder
import app.unstow.storage.engine.content.convertToLuma
import java.awt.image.BufferedImage
import java.awt.image.DataBufferByte
import java.awt.image.DataBufferInt
import java.io.File
import javax.imageio.ImageIO
import javax.imageio.ImageReader
import javax.imageio.stream.FileImageInputStream

/** ImageIO shrinks by skipping pixels. Unless this many are left to average each way, noise passes for detail. */
private const val OVERSAMPLING = 12

class ImageIoDecoder : PictureDecoder {
    override fun decode(path: String, minLongEdge: Int, maxPixels: Long): GreyPicture? = try {
        FileImageInputStream(File(path)).use { input ->
            val orientation = exifOrientationOf(input)
            val reader = ImageIO.getImageReaders(input).next()
            try {
                reader.setInput(input, true, true)
                reader.readGrey(minLongEdge, maxPixels, orientation)
            } finally {
                reader.dispose()
            }
        }
    } catch (_: Exception) {
        null
    }

    private fun ImageReader.readGrey(minLongEdge: Int, maxPixels: Long, orientation: Int): GreyPicture? {
        if (getWidth(0).toLong() * getHeight(0) > maxPixels) return null
        val sourceLongEdge = maxOf(getWidth(0), getHeight(0))
        val step = maxOf(1, sourceLongEdge / (minLongEdge * OVERSAMPLING))
        // A JPEG holds brightness as a channel of its own, so its colour need not be decoded.
        val greyImageType = getImageTypes(0).asSequence().find {
            formatName == "JPEG" && it.bufferedImageType == BufferedImage.TYPE_BYTE_GRAY
        }
        val settings = defaultReadParam.apply {
            setSourceSubsampling(step, step, 0, 0)
            destinationType = greyImageType
        }

        // The reader fills in what is cut off or corrupt, and only warns.
        var damaged = false
        addIIOReadWarningListener { _, warning -> if ("profile" !in warning) damaged = true }
        val image = read(0, settings)
        if (damaged) return null
        val luma = if (greyImageType == null) {
            convertToLuma(readArgb(image))
        } else {
            (image.raster.dataBuffer as DataBufferByte).data
        }
        return GreyPicture(image.width, image.height, luma, orientation, sourceLongEdge)
    }

    private fun readArgb(image: BufferedImage): IntArray {
        val argbImage = BufferedImage(image.width, image.height, BufferedImage.TYPE_INT_ARGB)
        argbImage.createGraphics().apply { drawImage(image, 0, 0, null) }.dispose()
        return (argbImage.raster.dataBuffer as DataBufferInt).data
    }
}
