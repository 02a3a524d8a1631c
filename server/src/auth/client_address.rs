use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::{http::ApiError, state::AppState};

/// A subscriber controls a whole /64 prefix.
const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The IPv4 address or IPv6 prefix that per-address quotas count against.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("request has no peer address")?;
        let address =
            find_forwarded_address(&parts.headers, state.settings.auth.trusted_proxy_count)
                .unwrap_or(peer.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_PREFIX_MASK),
            address => address,
        }))
    }
}

/// Counts from the end of `X-Forwarded-For`, because the client can forge the earlier entries.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|header| header.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
