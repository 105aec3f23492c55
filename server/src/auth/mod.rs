//! Sign-in: device tokens, mailed codes and session tokens.

pub mod code;
pub mod device;
pub mod email;
pub mod linking;
pub mod session;
