package app.unstow.host

import app.unstow.storage.engine.Engine
import app.unstow.storage.engine.toJson
import java.io.FileDescriptor
import java.io.FileOutputStream
import java.util.concurrent.Executors

/** Serves the engine over standard input and output: `id name json` in, `id ok|error json` out, a line each. */
fun main() {
    val engine = Engine(ImageIoDecoder())
    val output = FileOutputStream(FileDescriptor.out)
    val callers = Executors.newCachedThreadPool()
    System.`in`.bufferedReader().forEachLine { line ->
        callers.execute {
            val (id, name, json) = line.split(' ', limit = 3)
            val answer = runCatching { "ok ${engine.call(name, json)}" }.getOrElse { "error ${toJson("$it")}" }
            val bytes = "$id $answer\n".toByteArray()
            synchronized(output) { output.write(bytes) }
        }
    }
    // On a phone the engine dies with the app, so it does here.
    Runtime.getRuntime().halt(0)
}
