mod association;
mod device;
mod management;
mod sign_in;

pub use device::PasskeyDevice;
