"""The addresses and listening sockets of the development stack."""

import os
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import IPv4Address

import psutil

from dev.errors import StartupError

LOOPBACK_HOST = "127.0.0.1"
ALL_INTERFACES = "0.0.0.0"
# Interfaces of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach.
VIRTUAL_INTERFACE_PREFIXES = (
    "br-",
    "bridge",
    "docker",
    "podman",
    "tun",
    "utun",
    "vboxnet",
    "veth",
    "virbr",
    "vmnet",
    "wg",
)


@dataclass(frozen=True, kw_only=True)
class Ports:
    api: int
    stand_in: int
    smtp: int


@dataclass(frozen=True, kw_only=True)
class Listeners:
    """`host` is the address at which a phone reaches this machine."""

    host: str
    api_socket: socket.socket
    stand_in_socket: socket.socket
    smtp_socket: socket.socket

    @property
    def ports(self) -> Ports:
        return Ports(
            api=self.api_socket.getsockname()[1],
            stand_in=self.stand_in_socket.getsockname()[1],
            smtp=self.smtp_socket.getsockname()[1],
        )

    @property
    def api_url(self) -> str:
        return f"http://{self.host}:{self.ports.api}"

    @property
    def stand_in_url(self) -> str:
        return f"http://{self.host}:{self.ports.stand_in}"

    @property
    def smtp_url(self) -> str:
        return f"smtp://{LOOPBACK_HOST}:{self.ports.smtp}"


def find_lan_address() -> str:
    """Return the first private IPv4 address of an active physical interface, or LOOPBACK_HOST."""
    active_names = {name for name, stats in psutil.net_if_stats().items() if stats.isup}
    for interface_name, entries in psutil.net_if_addrs().items():
        is_virtual = interface_name.startswith(VIRTUAL_INTERFACE_PREFIXES)
        if is_virtual or interface_name not in active_names:
            continue
        for entry in entries:
            if entry.family == socket.AF_INET and _is_lan_address(IPv4Address(entry.address)):
                return entry.address
    return LOOPBACK_HOST


@contextmanager
def open_listeners(*, host: str, ports: Ports) -> Iterator[Listeners]:
    """Bind the three ports. The HTTP ports accept other machines unless `host` is loopback."""
    http_interface = LOOPBACK_HOST if host == LOOPBACK_HOST else ALL_INTERFACES
    with (
        _open_socket(http_interface, ports.api) as api_socket,
        _open_socket(http_interface, ports.stand_in) as stand_in_socket,
        _open_socket(LOOPBACK_HOST, ports.smtp) as smtp_socket,
    ):
        yield Listeners(
            host=host,
            api_socket=api_socket,
            stand_in_socket=stand_in_socket,
            smtp_socket=smtp_socket,
        )


def _is_lan_address(address: IPv4Address) -> bool:
    return address.is_private and not (address.is_loopback or address.is_link_local)


def _open_socket(interface: str, port: int) -> socket.socket:
    try:
        return socket.create_server((interface, port))
    except OSError as error:
        reason = os.strerror(error.errno) if error.errno else error
        raise StartupError(
            f"Cannot listen on port {port} ({reason}). Free the port or set DEV_PORT."
        ) from error
