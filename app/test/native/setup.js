// Only the phone's native edge is faked.
