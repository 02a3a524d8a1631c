//! The rule that outgoing connections use TLS.

use std::net::IpAddr;

#[derive(clap::Args)]
pub struct TransportPolicy {
    /// Comma-separated hosts that may be reached without TLS, in addition to loopback.
    #[arg(long, env, value_delimiter = ',')]
    trusted_plaintext_hosts: Vec<String>,
}

impl TransportPolicy {
    /// Whether `host`, a name or an IP address as written in a URL, may be reached without TLS.
    pub fn allows_plaintext(&self, host: &str) -> bool {
        is_loopback_host(host)
            || self
                .trusted_plaintext_hosts
                .iter()
                .any(|trusted_host| trusted_host.trim().eq_ignore_ascii_case(host))
    }

    /// Fails unless `url` is HTTPS, or HTTP to a host that [`Self::allows_plaintext`].
    pub fn validate_http_url(&self, setting_name: &str, url: &url::Url) -> anyhow::Result<()> {
        let host = url.host_str().unwrap_or_default();
        anyhow::ensure!(
            url.scheme() == "https" || (url.scheme() == "http" && self.allows_plaintext(host)),
            "{setting_name} must use https: host `{host}` is not in TRUSTED_PLAINTEXT_HOSTS"
        );
        Ok(())
    }
}

fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host.eq_ignore_ascii_case("localhost") || address.is_ok_and(|address| address.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_policy(trusted_host: &str) -> TransportPolicy {
        TransportPolicy {
            trusted_plaintext_hosts: vec![trusted_host.to_owned()],
        }
    }

    #[test]
    fn allows_plaintext_to_loopback_hosts() {
        for host in ["localhost", "127.0.0.1", "[::1]"] {
            assert!(build_policy("database").allows_plaintext(host), "{host}");
        }
    }

    #[test]
    fn allows_plaintext_to_trusted_host_typed_with_spaces_and_capitals() {
        assert!(build_policy(" Database ").allows_plaintext("database"));
    }

    #[test]
    fn rejects_http_url_of_unlisted_host() {
        let url = "http://localhost.example/v1".parse().unwrap();

        let error = build_policy("database")
            .validate_http_url("CHAT_BASE_URL", &url)
            .unwrap_err();

        assert!(
            error
                .to_string()
                .starts_with("CHAT_BASE_URL must use https")
        );
    }
}
