package tributary

import com.facebook.react.modules.network.OkHttpClientFactory
import com.facebook.react.modules.network.OkHttpClientProvider
import java.util.concurrent.TimeUnit
import okhttp3.ConnectionPool
import okhttp3.Dispatcher
import okhttp3.Interceptor
import okhttp3.OkHttpClient
import okhttp3.Protocol
import okhttp3.Response

private const val MOST_CONNECTIONS = 64

// src/device/http.js uses the same two names.
private const val AS_SENT_HEADER = "tributary-as-sent"
private const val SENT_ENCODING_HEADER = "tributary-sent-encoding"

object DownloadClient : OkHttpClientFactory {
  fun install() {
    OkHttpClientProvider.setOkHttpClientFactory(this)
  }

  override fun createNewNetworkModuleClient(): OkHttpClient {
    val dispatcher = Dispatcher()
    dispatcher.maxRequests = MOST_CONNECTIONS
    dispatcher.maxRequestsPerHost = MOST_CONNECTIONS

    // Expo casts the cookie jar to the one in React Native's builder.
    return OkHttpClientProvider.createClientBuilder()
      // HTTP/2 would put every chunk on one connection.
      .protocols(listOf(Protocol.HTTP_1_1))
      .dispatcher(dispatcher)
      .connectionPool(ConnectionPool(MOST_CONNECTIONS, 1L, TimeUnit.MINUTES))
      .addNetworkInterceptor(EncodingInterceptor)
      .build()
  }
}

/** Expo decodes any reply that names an encoding. This records the encoding, and hides it when asked to. */
private object EncodingInterceptor : Interceptor {
  override fun intercept(chain: Interceptor.Chain): Response {
    val request = chain.request()
    val response = chain.proceed(request.newBuilder().removeHeader(AS_SENT_HEADER).build())

    val headers = response.headers.newBuilder().removeAll(SENT_ENCODING_HEADER)
    val encoding = response.header("Content-Encoding")
    if (encoding != null) {
      // The checked form throws on a value that is not ASCII, and an exception here would end the app.
      headers.addUnsafeNonAscii(SENT_ENCODING_HEADER, encoding)
    }
    if (request.header(AS_SENT_HEADER) != null) {
      headers.removeAll("Content-Encoding")
    }
    return response.newBuilder().headers(headers.build()).build()
  }
}
