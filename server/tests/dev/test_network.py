import socket
from types import SimpleNamespace

import psutil
import pytest

from dev.errors import StartupError
from dev.network import Ports, find_lan_address, open_listeners
from tests.dev.stack_client import EPHEMERAL_PORTS


@pytest.fixture
def set_interfaces(monkeypatch):
    def set_interfaces(addresses_by_name, *, inactive_names=()):
        entries = {
            name: [
                SimpleNamespace(family=socket.AF_INET6, address="fe80::1"),
                SimpleNamespace(family=socket.AF_INET, address=address),
            ]
            for name, address in addresses_by_name.items()
        }
        stats = {name: SimpleNamespace(isup=name not in inactive_names) for name in entries}
        monkeypatch.setattr(psutil, "net_if_addrs", lambda: entries)
        monkeypatch.setattr(psutil, "net_if_stats", lambda: stats)

    return set_interfaces


@pytest.mark.parametrize(
    ("interface_name", "address"),
    [
        ("lo", "127.0.0.1"),
        ("docker0", "172.17.0.1"),
        ("utun3", "10.8.0.2"),
        ("en5", "169.254.7.7"),
    ],
)
def test_lan_address_skips_interface_that_a_phone_cannot_reach(
    set_interfaces, interface_name, address
):
    set_interfaces({interface_name: address, "wlan0": "192.168.1.20"})

    assert find_lan_address() == "192.168.1.20"


def test_lan_address_skips_inactive_interface(set_interfaces):
    set_interfaces({"eth0": "10.0.0.5", "wlan0": "192.168.1.20"}, inactive_names=["eth0"])

    assert find_lan_address() == "192.168.1.20"


def test_lan_address_is_loopback_without_a_network(set_interfaces):
    set_interfaces({"lo": "127.0.0.1", "docker0": "172.17.0.1"})

    assert find_lan_address() == "127.0.0.1"


def test_lan_host_opens_only_the_http_ports_to_other_machines():
    with open_listeners(host="192.0.2.20", ports=EPHEMERAL_PORTS) as listeners:
        assert get_bound_addresses(listeners) == ["0.0.0.0", "0.0.0.0", "127.0.0.1"]


def test_loopback_host_opens_no_port_to_other_machines():
    with open_listeners(host="127.0.0.1", ports=EPHEMERAL_PORTS) as listeners:
        assert set(get_bound_addresses(listeners)) == {"127.0.0.1"}


def test_port_in_use_raises_error_that_names_it():
    with socket.create_server(("127.0.0.1", 0)) as other_socket:
        port = other_socket.getsockname()[1]

        with (
            pytest.raises(StartupError, match=f"port {port} .* set DEV_PORT"),
            open_listeners(host="127.0.0.1", ports=Ports(api=0, stand_in=port, smtp=0)),
        ):
            pass


def get_bound_addresses(listeners):
    sockets = [listeners.api_socket, listeners.stand_in_socket, listeners.smtp_socket]
    return [listening_socket.getsockname()[0] for listening_socket in sockets]
