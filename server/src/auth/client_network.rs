//! The network that a request's rate limit is counted against.

use std::net::IpAddr;

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::IpNet;

/// One IPv6 subscriber controls at least a whole /64.
const IPV6_PREFIX_LENGTH: u8 = 64;

/// Returns the client's IPv4 address or IPv6 prefix.
///
/// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right, and only
/// for as long as the entry was written by a trusted proxy.
pub fn get_client_network(request: &HttpRequest, trusted_proxies: &[IpNet]) -> Option<IpNet> {
    let mut forwarded_entries: Vec<&str> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .collect();

    let mut address = request.peer_addr()?.ip().to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(entry) = forwarded_entries.pop()
        && let Ok(forwarded_address) = entry.trim().parse::<IpAddr>()
    {
        address = forwarded_address.to_canonical();
    }

    Some(match address {
        IpAddr::V4(_) => IpNet::from(address),
        IpAddr::V6(_) => IpNet::new_assert(address, IPV6_PREFIX_LENGTH).trunc(),
    })
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::get_client_network;

    fn resolve_network(peer_address: &str, forwarded_for: &str) -> String {
        let request = TestRequest::default()
            .peer_addr(peer_address.parse().unwrap())
            .insert_header(("X-Forwarded-For", forwarded_for))
            .to_http_request();
        get_client_network(&request, &["127.0.0.0/8".parse().unwrap()])
            .unwrap()
            .to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(
            resolve_network("192.0.2.1:1", "198.51.100.1"),
            "192.0.2.1/32"
        );
    }

    #[test]
    fn ignores_entries_that_the_client_wrote() {
        assert_eq!(
            resolve_network("127.0.0.1:1", "198.51.100.1, 192.0.2.1"),
            "192.0.2.1/32"
        );
    }

    #[test]
    fn skips_a_chain_of_trusted_proxies() {
        assert_eq!(
            resolve_network("127.0.0.1:1", "192.0.2.1, 127.0.0.2"),
            "192.0.2.1/32"
        );
    }

    #[test]
    fn uses_the_proxy_address_if_the_header_is_malformed() {
        assert_eq!(
            resolve_network("127.0.0.1:1", "192.0.2.1, unknown"),
            "127.0.0.1/32"
        );
    }

    #[test]
    fn reduces_an_ipv6_address_to_its_prefix() {
        assert_eq!(
            resolve_network("[2001:db8:0:1::7]:1", ""),
            "2001:db8:0:1::/64"
        );
    }
}
