package tributary

import com.facebook.react.modules.network.OkHttpClientFactory
import com.facebook.react.modules.network.OkHttpClientProvider
import java.net.UnknownHostException
import java.util.concurrent.TimeUnit
import okhttp3.ConnectionPool
import okhttp3.Dispatcher
import okhttp3.Interceptor
import okhttp3.OkHttpClient
import okhttp3.Protocol
import okhttp3.Response

private const val MAX_CONNECTIONS = 64

// src/device/http.js uses the same two names.
private const val AS_SENT_HEADER = "tributary-as-sent"
private const val SENT_ENCODING_HEADER = "tributary-sent-encoding"

// `fakeHttpUrlPrefix` in Expo's OkHttpFileUrlInterceptor.kt.
private const val LOCAL_FILE_URL_PREFIX = "http://filesystem.local"

object DownloadClient : OkHttpClientFactory {
  fun install() {
    OkHttpClientProvider.setOkHttpClientFactory(this)
  }

  override fun createNewNetworkModuleClient(): OkHttpClient {
    val dispatcher = Dispatcher()
    dispatcher.maxRequests = MAX_CONNECTIONS
    dispatcher.maxRequestsPerHost = MAX_CONNECTIONS

    // Expo casts the cookie jar to the one in React Native's builder.
    return OkHttpClientProvider.createClientBuilder()
      // HTTP/2 would put every chunk on one connection.
      .protocols(listOf(Protocol.HTTP_1_1))
      .dispatcher(dispatcher)
      .connectionPool(ConnectionPool(MAX_CONNECTIONS, 1L, TimeUnit.MINUTES))
      .addInterceptor(LocalFileUrlInterceptor)
      .addNetworkInterceptor(EncodingInterceptor)
      .build()
  }
}

/**
 * Expo serves a URL with [LOCAL_FILE_URL_PREFIX] from the app's own storage, so a link or a redirect could copy a Private
 * Box file to a public directory. This interceptor runs before Expo's and rejects those URLs.
 */
private object LocalFileUrlInterceptor : Interceptor {
  override fun intercept(chain: Interceptor.Chain): Response {
    val request = chain.request()
    if (request.url.toString().startsWith(LOCAL_FILE_URL_PREFIX)) {
      throw UnknownHostException(request.url.host)
    }
    return chain.proceed(request)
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
