"""The production entry: `python -m queueside`."""

import pkgutil

import uvloop

from queueside.app import create_app
from queueside.process import check_database, configure_logging, load_settings, open_nexus_client, serve_app
from queueside.push.gateway import PushGateway
from queueside.settings import ProductionSettings


def load_push_gateway(factory_name: str) -> PushGateway:
    """`factory_name` is `module:callable`. Exit with one line if it does not return a gateway."""
    try:
        gateway = pkgutil.resolve_name(factory_name)()
    except Exception as error:
        raise SystemExit(f"PUSH_GATEWAY: {factory_name} failed: {error!r}") from None
    if not isinstance(gateway, PushGateway):
        raise SystemExit(f"PUSH_GATEWAY: {factory_name} must return register, send and update_live_activity")
    return gateway


async def main() -> None:
    configure_logging()
    settings = load_settings(ProductionSettings)
    check_database(settings.database_url)
    push_gateway = load_push_gateway(settings.push_gateway) if settings.push_gateway else None
    async with open_nexus_client(settings, settings.nexus_api_key) as queue_source:
        await serve_app(create_app(settings, queue_source, push_gateway), settings.host, settings.port)


if __name__ == "__main__":
    uvloop.run(main())
