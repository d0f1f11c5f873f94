import app.farbay.pinnedtunnel.core.Address
import app.farbay.pinnedtunnel.core.Tunnels
import app.farbay.pinnedtunnel.core.probe

private val tunnels = Tunnels()

/** Takes the place of the Expo glue: one call a line on stdin, one answer a line on stdout. */
fun main() {
  for (line in generateSequence(::readLine)) {
    val words = line.split(' ')
    println(call(words.first(), words.drop(1)))
  }
}

private fun call(name: String, arguments: List<String>): Any = when (name) {
  "probe" -> {
    val (host, port, tls, timeoutMs) = arguments
    probe(Address(host, port.toInt()), tls.toBoolean(), timeoutMs.toInt()).entries.joinToString("&")
  }
  "ensure" -> {
    val (serverId, host, port, sha256) = arguments
    tunnels.ensure(serverId, Address(host, port.toInt()), sha256)
  }
  "close" -> tunnels.close(arguments.single())
  else -> error("Unknown call: $name")
}
