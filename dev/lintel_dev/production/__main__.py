"""Load runs against production processes that the command starts itself on loopback."""

import argparse
import os
import signal
import sys

import django

from lintel_dev.production.stack import start_stack


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    faults = commands.add_parser("faults", help="take payments while each kind of process is killed")
    faults.add_argument("--payments", type=int, default=5000)
    faults.add_argument("--seed", type=int, default=1)
    faults.add_argument("--timeout", type=int, default=900, help="seconds after which the clients stop")
    scaling = commands.add_parser("scaling", help="time billing with one worker and with two")
    scaling.add_argument("--portfolios", type=int, default=40)
    scaling.add_argument("--rounds", type=int, default=3)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # SIGTERM must stop the servers too, as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with start_stack(arguments.command) as stack:
        print(f"The servers log to {stack.log_path}", flush=True)
        os.environ.update(stack.variables)
        django.setup()
        # Models can be imported only after django.setup().
        from lintel_dev.production.fault_run import run_faults
        from lintel_dev.production.scaling import measure_scaling

        if arguments.command == "scaling":
            measure_scaling(stack, arguments.portfolios, arguments.rounds)
        elif not run_faults(stack, arguments.payments, arguments.seed, arguments.timeout):
            sys.exit(1)


main()
