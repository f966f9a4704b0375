// Every bottom sheet is registered here, and shown by its name.
