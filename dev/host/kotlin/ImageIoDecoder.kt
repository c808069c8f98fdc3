package app.unstow.host

import app.unstow.storage.engine.content.GreyPicture
import app.unstow.storage.engine.content.PictureDecoder
import java.io.File
import javax.imageio.ImageIO

class ImageIoDecoder : PictureDecoder {
    override fun decode(path: String, minLongEdge: Int, maxPixels: Long): GreyPicture? = ImageIO.read(File(path))?.run {
        GreyPicture.fromArgb(width, height, getRGB(0, 0, width, height, null, 0, width), 1)
    }
}
