"""A loopback TCP proxy that simulates an outage of the server behind it."""

import socket
import threading
from contextlib import suppress

from benchmarks.servers import HOST, find_free_port


class TcpProxy:
    def __init__(self, connect_upstream):
        self.port = find_free_port()
        # False simulates a frozen server: connections stay open, and nothing is answered.
        self.is_forwarding = True
        self._connect_upstream = connect_upstream
        self._stopped = threading.Event()
        self._sockets = []
        self._accept_thread = None

    def start(self):
        self._stopped.clear()
        listener = socket.create_server((HOST, self.port))
        listener.settimeout(0.05)
        self._accept_thread = threading.Thread(target=self._accept_clients, args=[listener])
        self._accept_thread.start()

    def stop(self):
        """Drop every connection and refuse new ones."""
        self._stopped.set()
        self._accept_thread.join()
        while self._sockets:
            with suppress(OSError), self._sockets.pop() as open_socket:
                open_socket.shutdown(socket.SHUT_RDWR)

    def _accept_clients(self, listener):
        with listener:
            while not self._stopped.is_set():
                with suppress(TimeoutError):
                    pair = [listener.accept()[0], self._connect_upstream()]
                    self._sockets += pair
                    threading.Thread(target=self._forward_bytes, args=pair).start()
                    threading.Thread(target=self._forward_bytes, args=pair[::-1]).start()

    def _forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65_536):
                if self.is_forwarding:
                    destination.sendall(data)
            destination.shutdown(socket.SHUT_WR)
